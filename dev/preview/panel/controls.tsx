import { useState, type ReactElement, type ReactNode } from 'react';
import type { DeviceState } from '../../standIns/deviceState';
import { Icon, type IconName } from '../Icon';
import { usePanel } from './PanelContext';

interface CardProps {
  title: string;
  icon: IconName;
  isWide?: boolean;
  children: ReactNode;
}

export function Card({
  title,
  icon,
  isWide,
  children,
}: CardProps): ReactElement {
  return (
    <section className={isWide ? 'card card-wide' : 'card'} aria-label={title}>
      <h2>
        <Icon name={icon} /> {title}
      </h2>
      {children}
    </section>
  );
}

export type Options<Value> = [value: Value, label: string][];

interface SelectProps<Value> {
  label: string;
  options: Options<Value>;
  value: Value;
  onChange: (value: Value) => void;
}

export function Select<Value>(props: SelectProps<Value>): ReactElement {
  const { label, options, value, onChange } = props;
  // Values are compared as JSON, because the device state is reloaded from it.
  return (
    <label className="row">
      <span>{label}</span>
      <select
        aria-label={label}
        value={JSON.stringify(value)}
        onChange={({ target }) => onChange(JSON.parse(target.value) as Value)}
      >
        {options.map(([optionValue, optionLabel], index) => (
          <option key={index} value={JSON.stringify(optionValue)}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

interface DeviceChoiceProps<Field extends keyof DeviceState> {
  label: string;
  field: Field;
  options: Options<DeviceState[Field]>;
}

export function DeviceSelect<Field extends keyof DeviceState>({
  field,
  ...props
}: DeviceChoiceProps<Field>): ReactElement {
  const { device, state } = usePanel();
  return (
    <Select
      {...props}
      value={state[field]}
      onChange={value => device.setState({ [field]: value })}
    />
  );
}

export function DeviceRadioGroup<Field extends keyof DeviceState>({
  label,
  field,
  options,
}: DeviceChoiceProps<Field>): ReactElement {
  const { device, state } = usePanel();
  return (
    <div className="chips" role="radiogroup" aria-label={label}>
      {options.map(([value, optionLabel]) => (
        <label key={optionLabel}>
          <input
            type="radio"
            name={field}
            checked={state[field] === value}
            onChange={() => device.setState({ [field]: value })}
          />
          {optionLabel}
        </label>
      ))}
    </div>
  );
}

type BooleanField = {
  [Field in keyof DeviceState]: DeviceState[Field] extends boolean
    ? Field
    : never;
}[keyof DeviceState];

export function DeviceSwitch(props: {
  label: string;
  field: BooleanField;
}): ReactElement {
  const { device, state } = usePanel();
  return (
    <label className="row">
      <span>{props.label}</span>
      <input
        type="checkbox"
        role="switch"
        checked={state[props.field]}
        onChange={({ target }) =>
          device.setState({ [props.field]: target.checked })
        }
      />
    </label>
  );
}

export interface Entry {
  title: string;
  detail?: string;
  actions?: ReactNode;
}

export function EntryList(props: {
  entries: Entry[];
  emptyText: string;
}): ReactElement {
  if (props.entries.length === 0) {
    return <p className="hint">{props.emptyText}</p>;
  }
  return (
    <ul className="entries">
      {props.entries.map(({ title, detail, actions }, index) => (
        <li key={index}>
          <div>
            <strong>{title}</strong>
            <p className="hint">{detail}</p>
          </div>
          {actions && <div className="actions">{actions}</div>}
        </li>
      ))}
    </ul>
  );
}

export function CopyButton({ text }: { text: string }): ReactElement {
  const [copiedText, setCopiedText] = useState('');
  return (
    <button
      className="button copy-button"
      title="Copy"
      onClick={() =>
        void navigator.clipboard.writeText(text).then(() => setCopiedText(text))
      }
    >
      {text}
      <Icon name={copiedText === text ? 'check' : 'content-copy'} />
    </button>
  );
}
