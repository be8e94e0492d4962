import { Banner } from '../../../components/ui';
import {
  NOTICE_ACTION_LABELS,
  type NoticeAction,
  type NoticeId,
  NOTICES,
} from '../../shared/notices';

export function NoticeList({
  ids,
  onAction,
}: {
  ids: NoticeId[];
  onAction(action: NoticeAction): void;
}) {
  return ids.map(id => {
    const { action, ...notice } = NOTICES[id];
    return (
      <Banner
        key={id}
        {...notice}
        action={
          action
            ? {
                label: NOTICE_ACTION_LABELS[action],
                onPress: () => onAction(action),
              }
            : undefined
        }
      />
    );
  });
}
