import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { listChangedFields } from '../../domain/changeValidation';
import {
  editDraft,
  isPoolEdited,
  mergeAcceptedValues,
  removeAcceptedFields,
  type TuningDraft,
} from '../../domain/controlDraft';
import {
  createFailure,
  isAccepted,
  type ControlFailure,
  type FieldResults,
} from '../../domain/controlResult';
import type { Miner } from '../../domain/miner';
import type { ControlState, SettingsChange } from '../../domain/minerSettings';
import { parsePoolInput, toPoolInput, type PoolInput } from '../../domain/poolInput';
import { keepWorkerSuffix, type SavedPool } from '../../domain/savedPool';
import { usePlatform } from '../../hooks/usePlatform';
import { useSaveReporter } from '../../hooks/useSaveReporter';
import { useServices } from '../../hooks/useServices';
import type { SettingsResult } from '../../services/control/settingsWriter';
import { showToast } from '../Toast';
import { describeFailure, summarizeResults } from './controlText';
import { poolFormSchema } from './poolFormSchema';
import { useControlOperation } from './useControlOperation';

/** The edits of the Control screen, and the results of applying them. */
export function useControlForm(miner: Miner, initialState: ControlState) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control, savedPools, miners } = useServices();
  const { haptics } = usePlatform();
  const reportSave = useSaveReporter();
  const { runOperation, isRunning, promptSheet } = useControlOperation(miner.id);
  const [state, setState] = useState(initialState);
  const [previousSettings, setPreviousSettings] = useState(initialState.settings);
  const [draft, setDraft] = useState<TuningDraft>({});
  const [results, setResults] = useState<FieldResults>({});
  const [failure, setFailure] = useState<ControlFailure | null>(null);
  const [needsRestart, setNeedsRestart] = useState(false);
  const selectedSavedPool = useRef<SavedPool | null>(null);

  const poolForm = useForm({
    defaultValues: toPoolInput(initialState.settings.pool),
    resolver: zodResolver(poolFormSchema),
  });
  const poolInput: PoolInput = { ...toPoolInput(null), ...useWatch({ control: poolForm.control }) };
  const hasPoolEdit = isPoolEdited(poolInput, state.settings.pool);

  function clearResults() {
    setResults({});
    setFailure(null);
  }

  function adoptSavedPoolMode({ pool }: SettingsChange) {
    const saved = selectedSavedPool.current;
    const isSavedPool = saved && saved.host === pool?.host && saved.port === pool.port;
    if (isSavedPool && saved.mode !== miner.mode) {
      reportSave(miners.updateMiner(miner.id, { mode: saved.mode }));
    }
  }

  function showResult(result: SettingsResult) {
    if (result.outcome === 'failed') {
      haptics.playHaptic('error');
      setFailure(result);
      if (!navigation.isFocused()) showToast(describeFailure(t, result), 'error');
      return;
    }
    const { change, fields } = result;
    const readState = result.state ?? state;
    const settings = mergeAcceptedValues(readState.settings, change, fields);
    haptics.playHaptic(Object.values(fields).every(isAccepted) ? 'success' : 'error');
    setPreviousSettings(state.settings);
    setState({ ...readState, settings });
    setDraft(removeAcceptedFields(draft, fields));
    setResults(fields);
    if (!navigation.isFocused()) showToast(summarizeResults(t, fields), 'info');
    if (Object.values(fields).some(({ outcome }) => outcome === 'needs_restart')) {
      setNeedsRestart(true);
    }
    // A pool that the user has not edited follows the device, so that it never counts as an edit.
    if (!change.pool || isAccepted(fields.pool)) poolForm.reset(toPoolInput(settings.pool));
    if (isAccepted(fields.pool)) adoptSavedPoolMode(change);
  }

  function sendChange(change: SettingsChange) {
    clearResults();
    runOperation(
      (oneTimeCode) => control.applySettings(miner.id, change, { oneTimeCode }),
      showResult,
    );
  }

  async function applyChanges() {
    if (!hasPoolEdit) {
      sendChange(draft);
      return;
    }
    await poolForm.handleSubmit(
      (pool) => sendChange({ ...draft, pool }),
      () => haptics.playHaptic('error'),
    )();
  }

  async function selectSavedPool(pool: SavedPool) {
    const password = await savedPools.readPassword(pool);
    clearResults();
    if (password === null) {
      setFailure(createFailure('credential_unavailable'));
      return;
    }
    const worker = keepWorkerSuffix(pool.worker, state.settings.pool?.worker ?? null);
    selectedSavedPool.current = pool;
    poolForm.reset({ ...toPoolInput({ ...pool, worker }), password });
  }

  return {
    poolForm,
    promptSheet,
    state,
    previousSettings,
    draft,
    results,
    failure,
    needsRestart,
    isApplying: isRunning,
    editedPool: hasPoolEdit ? (parsePoolInput(poolInput).pool ?? null) : null,
    changeCount: listChangedFields(draft).length + (hasPoolEdit ? 1 : 0),
    applyChanges,
    selectSavedPool,
    clearResults,
    editTuning(edit: TuningDraft) {
      clearResults();
      setDraft((previousDraft) => editDraft(previousDraft, edit, state));
    },
    undoChanges() {
      clearResults();
      setDraft({});
      poolForm.reset(toPoolInput(state.settings.pool));
    },
    dismissRestart: () => setNeedsRestart(false),
  };
}
