import { useTranslation } from 'react-i18next';

import type { MinerDriver } from '../../api/driver';
import type { Credential } from '../../domain/miner';
import { TextField } from '../TextField';

/** Keeps the stored JSON under the secure store's limit of 2 KB. */
const MAX_CREDENTIAL_LENGTH = 200;

export interface CredentialInput {
  username: string;
  secret: string;
}

export const EMPTY_CREDENTIAL_INPUT: CredentialInput = { username: '', secret: '' };

/** Null when nothing was typed. A password keeps its spaces; a pasted key loses them. */
export function toCredential(input: CredentialInput, driver: MinerDriver): Credential | null {
  const secret = driver.credential?.kind === 'api_key' ? input.secret.trim() : input.secret;
  return secret === '' ? null : { username: input.username.trim() || null, secret };
}

interface CredentialFieldsProps {
  driver: MinerDriver;
  input: CredentialInput;
  onChange: (input: CredentialInput) => void;
  error?: string | null;
  placeholder?: string;
  shouldFocus?: boolean;
  onSubmit?: () => void;
}

/** Asks for a device's password or key in its vendor's words. */
export function CredentialFields(props: CredentialFieldsProps) {
  const { driver, input, onChange } = props;
  const { t } = useTranslation();
  if (!driver.credential) return null;

  const { kind, defaultUsername } = driver.credential;
  const hints: Partial<Record<string, string>> = t('minerForm.credential.hints', {
    returnObjects: true,
  });
  const labelKey = kind === 'api_key' ? 'apiKey' : 'password';

  return (
    <>
      {kind === 'username_password' && (
        <TextField
          label={t('minerForm.credential.username')}
          value={input.username}
          placeholder={defaultUsername}
          maxLength={MAX_CREDENTIAL_LENGTH}
          onChangeText={(username) => onChange({ ...input, username })}
        />
      )}
      <TextField
        label={t(`minerForm.credential.${labelKey}`, { vendor: driver.name })}
        value={input.secret}
        isSecure
        hint={hints[driver.id]}
        error={props.error}
        placeholder={props.placeholder}
        autoFocus={props.shouldFocus}
        maxLength={MAX_CREDENTIAL_LENGTH}
        onChangeText={(secret) => onChange({ ...input, secret })}
        onSubmitEditing={props.onSubmit}
      />
    </>
  );
}
