export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  destructive?: boolean;
}

export interface Dialogs {
  /** False when cancelled or dismissed. */
  confirm(question: Question): Promise<boolean>;
  tell(title: string, message: string): Promise<void>;
}

export interface Sharing {
  /** Opens the share sheet. Closing it is not an error. */
  share(text: string): Promise<void>;
  copy(text: string): void;
  /** Opens the SMS composer, or rejects. Android cannot say whether the text was then sent. */
  composeText(phones: string[], body: string): Promise<void>;
  openUrl(url: string): Promise<void>;
}

export interface AddressBookEntry {
  id: string;
  name: string;
  /** As stored on the phone, not cleaned. */
  phones: { label: string; number: string }[];
  email?: string;
}

export interface AddressBook {
  /** Everyone who has a phone number. */
  list(): Promise<AddressBookEntry[]>;
}

export type PhotoPick =
  { outcome: 'picked'; base64: string } | { outcome: 'cancelled' | 'denied' | 'unavailable' };

export interface PhotoPicker {
  pick(source: 'camera' | 'library'): Promise<PhotoPick>;
}
