import { zodResolver } from '@hookform/resolvers/zod';
import { MILEAGE_UNITS, Refusal, type VehicleFields, vehicleFieldsSchema } from '@lotlap/domain';
import type { ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Segmented } from '@/components/Form/Segmented';
import { TextField } from '@/components/Form/TextField';
import { Cells, Column } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { usePreferences } from '@/context/PreferencesContext';
import { useAction } from '@/hooks/useAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSameVin } from '@/hooks/useSameVin';
import type { LotVehicle } from '@/sync/lot';
import { optionsOf } from '@/utils/options';

const ORDER = ['vin', 'stockNo', 'year', 'make', 'model', 'trim', 'color', 'mileage'] as const;
type TypedField = (typeof ORDER)[number];

type VehicleFormProps = {
  title: string;
  vehicle?: LotVehicle;
  /** Answers the vehicle's id. */
  save: (fields: VehicleFields) => Promise<string>;
  onSaved: (vehicleId: string) => void;
  children?: ReactNode;
};

export function VehicleForm({ title, vehicle, save, onSaved, children }: VehicleFormProps) {
  const { mileageUnit, remember } = usePreferences();
  const typed = Object.fromEntries(ORDER.map((name) => [name, String(vehicle?.[name] ?? '')]));
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: zodResolver(vehicleFieldsSchema),
    mode: 'onTouched',
    defaultValues: { ...typed, mileageUnit: vehicle?.mileageUnit ?? mileageUnit },
  });
  const twin = useSameVin(useWatch({ control, name: 'vin' }), vehicle?.id);
  const allowLeaving = useLeaveGuard(formState.isDirty);

  const saving = useAction(async (fields: VehicleFields) => {
    try {
      const vehicleId = await save(fields);
      if (!vehicle) remember({ mileageUnit: fields.mileageUnit });
      allowLeaving();
      onSaved(vehicleId);
    } catch (error) {
      if (!(error instanceof Refusal && error.code === 'stock_taken')) throw error;
      setError('stockNo', { message: error.message }, { shouldFocus: true });
    }
  });
  const submit = () => !saving.busy && handleSubmit(saving.run)();

  const field = (name: TypedField, label: string) => {
    const next = ORDER[ORDER.indexOf(name) + 1];
    return {
      control,
      name,
      label,
      autoCorrect: false,
      autoComplete: 'off',
      autoCapitalize: 'words',
      enterKeyHint: next ? 'next' : 'done',
      submitBehavior: 'submit',
      onSubmitEditing: () => (next ? setFocus(next) : submit()),
    } as const;
  };

  return (
    <Screen title={title} footer={<Button label="Save" busy={saving.busy} onPress={submit} />}>
      <Column gap="gutter">
        <TextField
          {...field('vin', 'VIN')}
          autoCapitalize="characters"
          helper="17 characters, on the dashboard or the driver's door frame"
        />
        {twin && !saving.busy && (
          <Notice
            tone="warning"
            message={`This VIN is already in the inventory, as stock ${twin.stockNo}.`}
          />
        )}
        <Cells>
          <TextField {...field('stockNo', 'Stock number')} autoCapitalize="characters" />
          <TextField {...field('year', 'Year')} inputMode="numeric" />
        </Cells>
        <Cells>
          <TextField {...field('make', 'Make')} />
          <TextField {...field('model', 'Model')} />
        </Cells>
        <Cells>
          <TextField {...field('trim', 'Trim')} placeholder="Optional" />
          <TextField {...field('color', 'Color')} placeholder="Optional" />
        </Cells>
        <Cells>
          <TextField {...field('mileage', 'Mileage')} placeholder="Optional" inputMode="numeric" />
          <View style={styles.unit}>
            <Controller
              control={control}
              name="mileageUnit"
              render={({ field: { value, onChange } }) => (
                <Segmented
                  label="Unit"
                  options={optionsOf(MILEAGE_UNITS)}
                  value={value}
                  onChange={onChange}
                />
              )}
            />
          </View>
        </Cells>
      </Column>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ unit: { paddingTop: 5 } });
