export interface Person {
  installId: string;
  displayName: string;
}

export interface Identity extends Person {
  createdAt: number;
}

export interface Contact extends Person {
  /** True after an accepted invite in either direction. */
  known: boolean;
  blocked: boolean;
  autoReconnect: boolean;
  lastSeenAt: number | null;
  /** The name in the latest applied group snapshot that listed this contact. */
  sharedGroupName: string | null;
}
