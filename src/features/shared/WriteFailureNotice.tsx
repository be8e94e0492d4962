import { NoticeBox } from '../../components/ui';
import { NOTICES } from './notices';

export function WriteFailureNotice() {
  const { text, tint } = NOTICES.writeFailing;
  return <NoticeBox text={text} tint={tint} />;
}
