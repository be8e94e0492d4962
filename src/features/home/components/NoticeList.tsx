import { NoticeBox } from '../../../components/ui';
import {
  type NoticeId,
  NOTICES,
  type Remedy,
  REMEDY_LABELS,
} from '../../shared/notices';

export function NoticeList({
  ids,
  onRemedy,
}: {
  ids: NoticeId[];
  onRemedy(remedy: Remedy): void;
}) {
  return ids.map(id => {
    const { remedy, ...notice } = NOTICES[id];
    return (
      <NoticeBox
        key={id}
        {...notice}
        wayOut={{
          label: REMEDY_LABELS[remedy],
          onPress: () => onRemedy(remedy),
        }}
      />
    );
  });
}
