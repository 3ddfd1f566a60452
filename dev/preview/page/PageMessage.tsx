import type { ReactElement } from 'react';

export function PageMessage({ role, text }: { role: 'status' | 'alert'; text: string }): ReactElement {
  return (
    <div className="page-message">
      <img src="/emblem.svg" alt="" width={56} height={56} />
      <p role={role}>{text}</p>
    </div>
  );
}
