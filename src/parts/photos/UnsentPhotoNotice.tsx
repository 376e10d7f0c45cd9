import { Notice } from '@/components/Notice';
import { useT } from '@/core/i18n';
import { photoIdIn } from '@/domain/photos';
import { useLive } from '@/stores/useLive';
import { useWorkspace } from '@/stores/workspace';

/** Says so while any of these photos has not reached the server. */
export function UnsentPhotoNotice({ paths }: { paths: readonly string[] | null }) {
  const t = useT();
  const { drafts } = useWorkspace().local;
  const count = useLive(drafts, () => paths?.filter((path) => drafts.get(photoIdIn(path))).length);
  return <Notice message={count ? t('photos.onlyHere', { count }) : null} />;
}
