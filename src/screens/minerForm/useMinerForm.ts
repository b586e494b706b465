import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { InspectedDevice } from '../../api/inspection';
import { MAX_ESTIMATED_POWER_W, MAX_MINER_NAME_LENGTH } from '../../constants/limits';
import type { Miner } from '../../domain/miner';
import { isValidMinerName } from '../../domain/records';
import { matchToFleet } from '../../domain/scanPlan';
import { useAddedNotice } from '../../hooks/useAddedNotice';
import { useNumberReader } from '../../hooks/useNumberReader';
import { useServices } from '../../hooks/useServices';
import type { ConnectionProblem, ConnectionTarget } from '../../services/connectionTest';
import { createMinerDraft } from '../../services/minerDraft';
import {
  getDetectedFields,
  getUnverifiedFields,
  isOtherDevice,
  NEW_MINER_VALUES,
  readTarget,
  toFormValues,
  type ConnectionFields,
  type MinerFormValues,
} from './minerFormValues';
import { useConnectionTest } from './useConnectionTest';

const POWER_RANGE_W = { min: 2, max: MAX_ESTIMATED_POWER_W };

/** A save that waits for the user's confirmation. */
export interface PendingSave {
  reason: ConnectionProblem | 'other_device';
  fields: ConnectionFields;
  /** The device that takes over the miner. */
  otherDevice?: InspectedDevice;
}

export type MinerForm = ReturnType<typeof useMinerForm>;

/** Adds a miner, or edits `miner`. A new or changed address is tested before it is saved. */
export function useMinerForm(miner: Miner | undefined) {
  const { t } = useTranslation();
  const { miners, credentials } = useServices();
  const readNumber = useNumberReader();
  const { showAdded, showSaveFailure } = useAddedNotice();
  const connection = useConnectionTest(miner);
  const form = useForm<MinerFormValues>({
    defaultValues: miner ? toFormValues(miner) : NEW_MINER_VALUES,
  });
  const [runningAction, setRunningAction] = useState<'test' | 'save' | null>(null);
  const [pendingSave, setPendingSave] = useState<PendingSave | null>(null);
  const [isSaved, setIsSaved] = useState(false);

  const isEdited = (field: keyof MinerFormValues) => form.getFieldState(field).isDirty;

  function rejectField(field: keyof MinerFormValues, message: string): null {
    form.setError(field, { message }, { shouldFocus: true });
    return null;
  }

  function validateTarget(): ConnectionTarget | null {
    const input = readTarget(form.getValues());
    if ('target' in input) return input.target;
    return rejectField(input.field, t(`minerForm.errors.${input.error}`));
  }

  function validateDetails() {
    const { name, coin, mode, power } = form.getValues();
    if (!isValidMinerName(name.trim())) {
      return rejectField(
        'name',
        t('minerForm.errors.name', { max: String(MAX_MINER_NAME_LENGTH) }),
      );
    }
    const powerText = power.replace(/w\s*$/i, '').trim();
    const powerInput = powerText === '' ? { value: null } : readNumber(powerText, POWER_RANGE_W);
    if ('error' in powerInput) return rejectField('power', powerInput.error);
    const estimatedPowerW = powerInput.value;
    return { name: name.trim(), coin: coin === 'other' ? null : coin, mode, estimatedPowerW };
  }

  function rejectDuplicate(fields: ConnectionFields): boolean {
    const others = [...miners.store.getState().miners.values()].filter(
      ({ id }) => id !== miner?.id,
    );
    const match = matchToFleet(fields, others);
    if (match.relation === 'new') return false;
    rejectField('host', t('minerForm.errors.duplicate', { name: match.miner.name }));
    return true;
  }

  function prefillUneditedFields(device: InspectedDevice): void {
    const detected = toFormValues(createMinerDraft(device));
    for (const field of ['name', 'coin', 'mode', 'power'] as const) {
      const isApplicable = field === 'name' ? !miner : device.reading !== null;
      if (isEdited(field) || !isApplicable) continue;
      form.clearErrors(field);
      form.resetField(field, { defaultValue: detected[field] });
    }
  }

  async function testTarget(target: ConnectionTarget) {
    const result = await connection.runTest(target);
    if (result && 'device' in result && !miner) prefillUneditedFields(result.device);
    return result;
  }

  async function saveMiner(fields?: ConnectionFields): Promise<void> {
    const details = validateDetails();
    if (!details) return;
    const credential = connection.getTypedCredential((fields ?? miner)?.driverId ?? null);
    if (miner) {
      const hasOtherDriver = fields?.driverId && fields.driverId !== miner.driverId;
      if (credential) await credentials.saveCredential(miner.id, credential);
      else if (hasOtherDriver) await credentials.deleteCredential(miner.id);
      await miners.updateMiner(miner.id, { ...fields, ...details });
    } else if (fields) {
      const newMiner = { ...fields, ...details, credential: credential ?? undefined };
      showAdded(await miners.addMiners([newMiner]));
    }
    setIsSaved(true);
  }

  async function submitForm(): Promise<void> {
    const target = validateTarget();
    if (!target) return;
    const hasNewAccess = connection.credentialInput.secret !== '';
    const hasNewAddress = isEdited('host') || isEdited('port') || isEdited('type');
    if (miner && !hasNewAddress && !hasNewAccess && !connection.result) return saveMiner();

    const hasAskedForCredential = connection.driver !== null;
    const result = await testTarget(target);
    if (!result) return;
    if ('problem' in result) {
      const fields = getUnverifiedFields(target, miner);
      if (!form.getValues('name').trim())
        form.setValue('name', target.host.slice(0, MAX_MINER_NAME_LENGTH));
      if (!rejectDuplicate(fields)) setPendingSave({ reason: result.problem, fields });
      return;
    }

    const { device } = result;
    const fields = getDetectedFields(device, miner);
    if (rejectDuplicate(fields)) return;
    // The form shows the credential field or its error, and the user tries again.
    if (!device.reading && (result.hasOfferedCredential || !hasAskedForCredential)) return;
    if (miner && isOtherDevice(miner, device))
      setPendingSave({ reason: 'other_device', fields, otherDevice: device });
    else await saveMiner(fields);
  }

  function runAction(action: 'test' | 'save', work: () => Promise<unknown>): void {
    if (runningAction || isSaved) return;
    // The keyboard would cover the result. A rejected field takes the focus again.
    Keyboard.dismiss();
    form.clearErrors();
    setRunningAction(action);
    void work()
      .catch(showSaveFailure)
      .finally(() => setRunningAction(null));
  }

  return {
    control: form.control,
    clearErrors: form.clearErrors,
    hasUnsavedChanges: form.formState.isDirty || connection.credentialInput.secret !== '',
    isSaved,
    connection,
    runningAction,
    pendingSave,
    cancelPendingSave: () => setPendingSave(null),
    confirmSave: ({ fields, otherDevice }: PendingSave) => {
      if (otherDevice) prefillUneditedFields(otherDevice);
      runAction('save', () => saveMiner(fields));
    },
    submitForm: () => runAction('save', submitForm),
    testAddress: () =>
      runAction('test', async () => {
        const target = validateTarget();
        if (target) await testTarget(target);
      }),
  };
}
