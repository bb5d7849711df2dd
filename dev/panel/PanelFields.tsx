import { useState } from 'react';

interface SelectFieldProps<Value> {
  label: string;
  value: Value;
  options: readonly Value[];
  formatOption?(option: Value): string;
  onChange(value: Value): void;
}

export function SelectField<Value>({
  label,
  value,
  options,
  formatOption = String,
  onChange,
}: SelectFieldProps<Value>) {
  return (
    <label className="panel-row">
      {label}
      <select
        value={options.indexOf(value)}
        onChange={event =>
          onChange(options[event.target.selectedIndex] as Value)
        }
      >
        {options.map((option, index) => (
          <option key={index} value={index}>
            {formatOption(option)}
          </option>
        ))}
      </select>
    </label>
  );
}

interface CheckboxFieldProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function CheckboxField({
  label,
  isChecked,
  onChange,
}: CheckboxFieldProps) {
  return (
    <label className="panel-row">
      {label}
      <input
        type="checkbox"
        checked={isChecked}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

interface UrlFieldProps {
  label: string;
  url: string;
}

export function UrlField({ label, url }: UrlFieldProps) {
  const [isCopied, setIsCopied] = useState(false);
  return (
    <div className="panel-row">
      {label}
      <code title={url}>{url}</code>
      <button
        aria-label={`Copy ${label}`}
        onClick={() =>
          navigator.clipboard.writeText(url).then(() => setIsCopied(true))
        }
        onBlur={() => setIsCopied(false)}
      >
        {isCopied ? 'Copied' : 'Copy'}
      </button>
    </div>
  );
}
