import { BODY_RANGES, METRICS, type Measurement, type Metric } from '../../../domain/body/records';
import { type AmountRefusal, readQuantity, unitOf } from '../../../domain/body/units';
import type { Day } from '../../../domain/calendar/day';
import { findRow, putRow, removeRows } from '../../../domain/common/byMonth';
import { type Refusal, isRefusal, refuse } from '../../../domain/common/refusal';
import type { NumberMarks } from '../../../domain/text/typedNumber';
import type { Stamp, State } from '../../state';

export interface EntryForm extends Pick<Measurement, 'photoName'> {
  id?: string;
  date: Day;
  /** A field that was not touched is left out, and keeps its exact stored value. */
  typed: Partial<Record<Metric, string>>;
  marks: NumberMarks;
}

const UNMEASURED = { weightKg: null, waistCm: null, chestCm: null, hipsCm: null, armCm: null, thighCm: null };

function deleteMeasurement(state: State, { id }: { id: string }): State {
  const entry = findRow(state.measurements, id);
  if (!entry) return state;
  return { ...state, measurements: removeRows(state.measurements, entry.date, (row) => row === entry) };
}

function saveMeasurement(
  state: State,
  { id, date, photoName, typed, marks }: EntryForm,
  stamp: Stamp,
): State | AmountRefusal | Refusal<'gone' | 'entryInFuture' | 'nothingMeasured'> {
  const before = id === undefined ? undefined : findRow(state.measurements, id);
  if (id !== undefined && !before) return refuse('gone');
  const keepsDate = date === before?.date;
  // After a flight west a stored day can lie ahead, and its entry must stay editable.
  if (date > stamp.today && !keepsDate) return refuse('entryInFuture', 'date');

  const entry: Measurement = { id: stamp.id, ...UNMEASURED, ...before, date, photoName };
  for (const field of METRICS) {
    const text = typed[field]?.trim();
    if (text === undefined) continue;
    const unit = unitOf(field, state.profile.units);
    const value = text === '' ? null : readQuantity(text, { field, unit, range: BODY_RANGES[field] }, marks);
    if (isRefusal(value)) return value;
    entry[field] = value;
  }
  if (photoName === null && METRICS.every((metric) => entry[metric] === null))
    return refuse('nothingMeasured', 'weightKg');

  const { measurements } = before && !keepsDate ? deleteMeasurement(state, before) : state;
  return { ...state, measurements: putRow(measurements, date, entry) };
}

export const measurementHandlers = {
  'measurement/save': saveMeasurement,
  'measurement/delete': deleteMeasurement,
};
