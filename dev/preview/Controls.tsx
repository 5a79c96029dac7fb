import { useSyncExternalStore } from 'react';

import { createDevApi, type ModelOutcome, type StoreCommand } from '../devApi';
import type { BillingOutcome } from '../fakeBilling';
import { previewState } from './previewState';
import { services } from './services';

const MODEL_OUTCOMES: ModelOutcome[] = [
  'answer',
  'error',
  'invalid_output',
  'no_answer',
  'delay',
];
const DIALOG_OUTCOMES: BillingOutcome[] = ['success', 'cancel', 'failure'];
const PERIOD_COMMANDS: StoreCommand[] = ['renew', 'expire', 'revoke'];

const devApi = createDevApi(services.apiUrl, services.sessionStore);

function reportFailure(error: Error): void {
  previewState.update({
    lastSystemAction: `${error.message}. This control needs a signed-in user.`,
  });
}

interface SelectProps<Option> {
  name: string;
  label: string;
  options: Option[];
  onChange: (option: Option) => void;
}

function Select<Option extends string>({
  name,
  label,
  options,
  onChange,
}: SelectProps<Option>) {
  return (
    <label>
      {label}
      <select
        name={name}
        onChange={event => onChange(options[event.target.selectedIndex])}
      >
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

function Checkbox({
  name,
  label,
}: {
  name: 'isOffline' | 'isPermissionDenied';
  label: string;
}) {
  return (
    <label>
      <input
        type="checkbox"
        name={name}
        defaultChecked={previewState.getValue()[name]}
        onChange={event =>
          previewState.update({ [name]: event.target.checked })
        }
      />{' '}
      {label}
    </label>
  );
}

export function Controls() {
  const { lastSystemAction } = useSyncExternalStore(
    previewState.subscribe,
    previewState.getValue,
  );
  return (
    <>
      <Select
        name="modelOutcome"
        label="Model outcome"
        options={MODEL_OUTCOMES}
        onChange={outcome =>
          devApi.setModelOutcome(outcome).catch(reportFailure)
        }
      />
      <Select
        name="storeOutcome"
        label="Store outcome"
        options={DIALOG_OUTCOMES}
        onChange={storeOutcome => previewState.update({ storeOutcome })}
      />
      <Select
        name="appleOutcome"
        label="Apple outcome"
        options={DIALOG_OUTCOMES}
        onChange={appleOutcome => previewState.update({ appleOutcome })}
      />
      <div>
        Pro period (restarts the app)
        {PERIOD_COMMANDS.map(command => (
          <button
            key={command}
            type="button"
            name={command}
            onClick={() =>
              devApi
                .runStoreCommand(command)
                .then(() => location.reload(), reportFailure)
            }
          >
            {command}
          </button>
        ))}
      </div>
      <Checkbox name="isOffline" label="Offline" />
      <Checkbox name="isPermissionDenied" label="Photo permission denied" />
      <output>{lastSystemAction}</output>
    </>
  );
}
