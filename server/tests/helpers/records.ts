import { randomUUID } from 'node:crypto';
import type {
  BusinessProfile,
  Customer,
  Transaction,
  VoiceNote,
} from '../../src/backup/recordSchemas.js';
import type { RestorePage } from '../../src/backup/schemas.js';
import type { HttpClient } from './testServer.js';

export const EARLIER = '2027-01-08T09:30:00.122Z';
export const RECORDED_AT = '2027-01-08T09:30:00.123Z';
export const LATER = '2027-01-08T09:30:00.124Z';
export const AUDIO = Buffer.from('audio content');

function buildCommonFields() {
  return { id: randomUUID(), createdAt: RECORDED_AT, updatedAt: RECORDED_AT, deletedAt: null };
}

export function buildCustomer(overrides: Partial<Customer> = {}): Customer {
  return {
    ...buildCommonFields(),
    name: 'Ọláyínká',
    phone: '+2348012345678',
    dueDate: '2027-02-01',
    language: 'yo',
    ...overrides,
  };
}

export function buildTransaction(overrides: Partial<Transaction> = {}): Transaction {
  return {
    ...buildCommonFields(),
    type: 'sale',
    amount: 450_000,
    description: '3 tins milk',
    category: null,
    customerId: null,
    occurredAt: RECORDED_AT,
    voiceNoteId: null,
    source: 'manual',
    quantity: 3,
    paymentMethod: 'cash',
    ...overrides,
  };
}

export function buildTransactions(count: number): Transaction[] {
  return Array.from({ length: count }, () => buildTransaction());
}

export function buildVoiceNote(overrides: Partial<VoiceNote> = {}): VoiceNote {
  return { ...buildCommonFields(), durationMs: 4200, remoteKey: null, ...overrides };
}

export function buildBusinessProfile(overrides: Partial<BusinessProfile> = {}): BusinessProfile {
  return {
    name: 'Mama Ada Stores',
    phone: '+2348031234567',
    paymentInstructions: 'Transfer to 0123456789',
    updatedAt: RECORDED_AT,
    ...overrides,
  };
}

export function sortById<Row extends { id: string }>(rows: Row[]): Row[] {
  return rows.toSorted((first, second) => (first.id < second.id ? -1 : 1));
}

export function uploadPage(client: HttpClient, page: object) {
  return client.post('/backup/records').send(page);
}

export function uploadGzippedPage(client: HttpClient, gzippedBody: Buffer) {
  return client
    .post('/backup/records')
    .type('json')
    .set('Content-Encoding', 'gzip')
    .serialize((body: string) => body)
    .send(gzippedBody);
}

export function uploadAudio(client: HttpClient, voiceNoteId: string, content = AUDIO) {
  return client.put(`/media/${voiceNoteId}`).type('audio/mp4').send(content);
}

export async function restorePages(client: HttpClient, limit?: number): Promise<RestorePage[]> {
  const pages: RestorePage[] = [];
  let cursor: string | null | undefined;
  do {
    const response = await client.get('/backup/records').query({ cursor, limit }).expect(200);
    pages.push(response.body);
    cursor = pages.at(-1)?.nextCursor;
  } while (cursor);
  return pages;
}

export async function restoreAll(client: HttpClient) {
  const pages = await restorePages(client);
  return {
    customers: pages.flatMap((page) => page.customers),
    transactions: pages.flatMap((page) => page.transactions),
    voiceNotes: pages.flatMap((page) => page.voiceNotes),
    businessProfile: pages.at(-1)?.businessProfile,
  };
}
