import type { components } from './schema';

export type Schemas = components['schemas'];

export type Account = Schemas['AccountResponse'];
export type FailureCode = Schemas['FailureCode'];
export type Hazard = Schemas['Hazard'];
export type LedgerEntry = Schemas['LedgerEntryResponse'];
export type Question = Schemas['QuestionResponse'];
export type SessionResponse = Schemas['SessionResponse'];
export type Severity = Schemas['Severity'];
export type Topic = Schemas['Topic'];

export type Answer = NonNullable<Question['answer']>;
