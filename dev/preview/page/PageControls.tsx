import type { ReactElement } from 'react';
import { MAX_CROWD_SIZE, setCrowdSize } from '../../network/crowd';
import { SCENARIO_NAMES } from '../options';
import { resetScenario, type Preview } from './preview';
import { Select } from './Select';

const UNSET_VALUE = 'browser';

const QUERY_FIELDS = [
  { name: 'scenario', label: 'Scenario', values: SCENARIO_NAMES },
  { name: 'theme', label: 'Theme', values: [UNSET_VALUE, 'light', 'dark'] },
  { name: 'language', label: 'Language', values: ['en', 'tr'] },
  { name: 'fontScale', label: 'Text scale', values: ['1', '1.3', '2'] },
  { name: 'os', label: 'OS', values: ['ios', 'android'] },
] as const;

function setQueryParameter(name: string, value: string): void {
  const parameters = new URLSearchParams(window.location.search);
  if (value === UNSET_VALUE) parameters.delete(name);
  else parameters.set(name, value);
  window.location.search = parameters.toString();
}

export function PageControls({ preview }: { preview: Preview }): ReactElement {
  return (
    <div className="page-controls">
      {QUERY_FIELDS.map(({ name, label, values }) => (
        <Select
          key={name}
          label={label}
          values={values}
          initialValue={String(preview.options[name] ?? UNSET_VALUE)}
          onChange={(value) => setQueryParameter(name, value)}
        />
      ))}
      <Select
        label="Link"
        values={['wifi', 'bluetooth']}
        initialValue="wifi"
        onChange={(profileName) => preview.hub.setLinkProfile(profileName)}
      />
      <Select
        label="Crowd"
        values={['0', '10', String(MAX_CROWD_SIZE)]}
        initialValue="0"
        onChange={(size) => setCrowdSize(preview.hub, Number(size))}
      />
      <button className="button" onClick={() => void resetScenario(preview)}>
        Reset data
      </button>
    </div>
  );
}
