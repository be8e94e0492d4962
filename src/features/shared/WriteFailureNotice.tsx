import { Banner } from '../../components/ui';
import { NOTICES } from './notices';

export function WriteFailureNotice() {
  const { text, variant } = NOTICES.writeFailing;
  return <Banner text={text} variant={variant} />;
}
