import { useState, type ReactElement } from 'react';

const CONFIRMATION_DURATION_MS = 1200;

interface CopyButtonProps {
  label: string;
  value: string;
  isLarge?: boolean;
}

export function CopyButton({ label, value, isLarge = false }: CopyButtonProps): ReactElement {
  const [isCopied, setIsCopied] = useState(false);

  async function copyValue(): Promise<void> {
    await navigator.clipboard.writeText(value);
    setIsCopied(true);
    setTimeout(() => setIsCopied(false), CONFIRMATION_DURATION_MS);
  }

  return (
    <button
      className="panel-copy"
      data-large={isLarge}
      data-copied={isCopied}
      title={`Copy ${label}`}
      aria-label={`Copy ${label} ${value}`}
      onClick={copyValue}
    >
      {value}
    </button>
  );
}
