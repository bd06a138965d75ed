import type { Services } from '../../services/types';

/** Offers the stored text as it is, one key a line, for repair by hand. */
export async function shareRawData({
  repository,
  files,
}: Pick<Services, 'repository' | 'files'>): Promise<void> {
  const text = JSON.stringify(await repository.dump(), null, 2);
  await files.share({ name: 'hardwon-raw-data.json', mimeType: 'application/json' }, async (append) =>
    append(new TextEncoder().encode(text)),
  );
}
