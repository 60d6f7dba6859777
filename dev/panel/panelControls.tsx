import type { ReactElement, ReactNode } from 'react';

type PanelSectionProps = { title: string; children: ReactNode };

export function PanelSection({ title, children }: PanelSectionProps): ReactElement {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

type PanelRowProps = { label: string; children: ReactNode };

/** A labelled row of plain `button` or `select` elements. */
export function PanelRow({ label, children }: PanelRowProps): ReactElement {
  return (
    <div className="dev-row" role="group" aria-label={label}>
      <span>{label}</span>
      <div>{children}</div>
    </div>
  );
}

type PanelChoiceProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function PanelChoice<Value>({
  label,
  options,
  value,
  onChange,
}: PanelChoiceProps<Value>): ReactElement {
  return (
    <PanelRow label={label}>
      {options.map((option) => (
        <button
          key={option.label}
          aria-pressed={option.value === value}
          onClick={() => onChange(option.value)}
        >
          {option.label}
        </button>
      ))}
    </PanelRow>
  );
}
