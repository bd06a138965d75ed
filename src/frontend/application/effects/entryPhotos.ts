import { photoNameFor } from '../../domain/body/photoName';
import type { Measurement } from '../../domain/body/records';
import { findRow } from '../../domain/common/byMonth';
import { type Refusal, refuse } from '../../domain/common/refusal';
import type { Services } from '../../services/types';
import type { EntryForm } from '../handlers/body/measurements';
import type { Outcome, Store } from '../store';

// A file is written before its entry and removed after it, so a kill never leaves an entry without its photo.

interface EntryKeeper {
  store: Store;
  services: Pick<Services, 'photos' | 'newId'>;
}

function removeOnceSaved({ store, services }: EntryKeeper, name: string): void {
  const { status } = store.saver;
  const stopWaiting = status.subscribe(removeIfSaved);

  function removeIfSaved(): void {
    if (status.getState() !== 'saved') return;
    stopWaiting();
    // A file that will not go is out of sight, and goes with the rest when all data is deleted.
    services.photos.remove(name).catch(() => undefined);
  }
  removeIfSaved();
}

/** `picked` is a new photo, which takes the place of the form's `photoName`. */
export async function saveEntry(
  keeper: EntryKeeper,
  form: EntryForm,
  picked?: Uint8Array,
): Promise<Outcome | Refusal<'photoNotKept'>> {
  const { store, services } = keeper;
  const newName = picked && photoNameFor(services.newId());
  if (picked && newName) {
    try {
      await services.photos.writeBytes(newName, picked);
    } catch {
      removeOnceSaved(keeper, newName);
      return refuse('photoNotKept', 'photoName');
    }
  }

  const oldName = form.id && findRow(store.getState().measurements, form.id)?.photoName;
  const photoName = newName ?? form.photoName;
  const outcome = store.send({ type: 'measurement/save', ...form, photoName });
  const unused = outcome.refused ? newName : oldName !== photoName && oldName;
  if (unused) removeOnceSaved(keeper, unused);
  return outcome;
}

export function deleteEntry(keeper: EntryKeeper, { id, photoName }: Measurement): Outcome {
  const outcome = keeper.store.send({ type: 'measurement/delete', id });
  if (!outcome.refused && photoName) removeOnceSaved(keeper, photoName);
  return outcome;
}
