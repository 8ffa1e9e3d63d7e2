export function Section({title, children}) {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function CheckboxField({label, isChecked, onChange}) {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={isChecked}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

/** `options` maps each value to its label. */
export function SelectField({label, value, options, onChange}) {
  return (
    <label>
      {label}
      <select value={value} onChange={event => onChange(event.target.value)}>
        {Object.entries(options).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
