import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { deleteEntry, saveEntry } from '../../../application/effects/entryPhotos';
import { Field, Section } from '../../../components/common';
import { DeleteButton } from '../../../components/form/DeleteButton';
import { FormScreen } from '../../../components/form/FormScreen';
import { useForm } from '../../../components/form/useForm';
import { METRICS, type Metric } from '../../../domain/body/records';
import { findRow } from '../../../domain/common/byMonth';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSelect, useToday } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import type { RouteProps } from '../../../navigation/area';
import type { PickedPhoto } from '../../../services/types/photos';
import { space } from '../../../theme';
import { useBodyWords } from '../useBodyWords';
import { EntryDate } from './EntryDate';
import { PhotoField } from './PhotoField';
import { UnitsChoice } from './UnitsChoice';

const [WEIGHT, ...LENGTHS] = METRICS;

const UNTOUCHED: Partial<Record<Metric, string>> = Object.fromEntries(
  METRICS.map((metric) => [metric, undefined]),
);

export function EntryEditorScreen({ route }: RouteProps<'EntryEditor'>): ReactNode {
  const runtime = useRuntime();
  const words = useBodyWords();
  const today = useToday();
  const id = route.params?.id;
  const entry = useSelect(({ measurements }) => (id === undefined ? undefined : findRow(measurements, id)));
  const form = useForm({ ...UNTOUCHED, date: entry?.date ?? today, photoName: entry?.photoName ?? null });
  const [picked, setPicked] = useState<PickedPhoto>();
  const [isPicking, setIsPicking] = useState(false);
  const { date, photoName, ...typed } = form.values;
  const { marks } = runtime.services.region;

  const fieldFor = (metric: Metric): ReactNode => (
    <Field
      label={t(`body.metrics.${metric}`)}
      suffix={words.unit(metric)}
      inputMode="decimal"
      autoFocus={metric === WEIGHT && id === undefined}
      value={typed[metric] ?? words.editable(entry?.[metric] ?? null, metric)}
      onChangeText={(text) => form.set({ [metric]: text })}
      error={form.errorOf(metric)}
    />
  );

  return (
    <FormScreen
      title={t(id === undefined ? 'body.entry.new' : 'body.entry.edit')}
      trailing={
        entry && (
          <DeleteButton
            title={t('body.entry.delete.title')}
            body={t('body.entry.delete.body')}
            confirm={{ label: t('body.entry.delete.confirm') }}
            onDelete={() => deleteEntry(runtime, entry)}
          />
        )
      }
      isDirty={form.isDirty || picked !== undefined}
      saveButton={{ disabled: isPicking }}
      onSave={async () =>
        form.accepts(await saveEntry(runtime, { id, date, photoName, typed, marks }, picked?.bytes))
      }
    >
      <EntryDate value={date} error={form.errorOf('date')} onChange={(day) => form.set({ date: day })} />
      {fieldFor(WEIGHT)}
      <Section title={t('body.entry.tape')} aside={t('body.optional')}>
        <View style={styles.grid}>
          {LENGTHS.map((metric) => (
            <View key={metric} style={styles.cell}>
              {fieldFor(metric)}
            </View>
          ))}
        </View>
      </Section>
      <PhotoField
        name={photoName}
        picked={picked}
        isPicking={isPicking}
        onPicking={setIsPicking}
        error={form.errorOf('photoName')}
        onChange={(photo) => {
          setPicked(photo);
          form.set({ photoName: null });
        }}
      />
      <UnitsChoice />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.md / 2 },
  cell: { width: '50%', paddingHorizontal: space.md / 2 },
});
