import { CONTROLS, getControl, setControl } from './controls';
import { createPreviewUrl } from './previewOptions';

const PHONE = { width: 390, height: 844 };
const FRAMES = {
  phone: [{ device: 'a', ...PHONE }],
  tablet: [{ device: 'a', width: 900, height: 844 }],
  'two-phones': [
    { device: 'a', ...PHONE },
    { device: 'b', ...PHONE },
  ],
};

const URL_OPTIONS = {
  scenario: { label: 'Data', values: ['sample', 'empty', 'large'] },
  frame: { label: 'Device', values: Object.keys(FRAMES) },
  fontScale: { label: 'Text size', values: ['1', '1.5', '2'] },
};

function Select({ label, values, defaultValue, onChange }) {
  return (
    <label>
      {label}
      <select
        defaultValue={defaultValue}
        onChange={event => onChange(event.target.value)}
      >
        {values.map(value => (
          <option key={value}>{value}</option>
        ))}
      </select>
    </label>
  );
}

function resetPreview() {
  localStorage.clear();
  location.reload();
}

/** The app in device frames, beside the panel that controls the stand-ins. */
export function Workbench({ options }) {
  return (
    <div className="workbench">
      {FRAMES[options.frame].map(({ device, ...size }) => (
        <iframe
          key={device}
          title={`Device ${device}`}
          className="device"
          src={createPreviewUrl({ ...options, device, frame: 'none' })}
          {...size}
        />
      ))}
      <div className="panel">
        <h1>Hoursay preview</h1>
        <label>
          The mic will hear
          <textarea
            rows={3}
            defaultValue={getControl('dictation')}
            onChange={event => setControl('dictation', event.target.value)}
          />
        </label>
        {Object.entries(URL_OPTIONS).map(([name, option]) => (
          <Select
            key={name}
            {...option}
            defaultValue={options[name]}
            onChange={value =>
              location.assign(createPreviewUrl({ ...options, [name]: value }))
            }
          />
        ))}
        {Object.entries(CONTROLS).map(([name, control]) => (
          <Select
            key={name}
            {...control}
            defaultValue={getControl(name)}
            onChange={value => setControl(name, value)}
          />
        ))}
        <button onClick={resetPreview}>Reset data and switches</button>
      </div>
    </div>
  );
}
