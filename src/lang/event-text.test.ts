import { expect, it } from 'vitest';
import { LOCALES } from '@core/locale';
import { EVENT_TYPES, type EventType } from '@core/schemas/event';
import { feedEvent } from '@test/support/scripted-channel';
import { eventText } from './event-text';

it("names the actor, or speaks to the reader of the reader's own act", () => {
  const event = feedEvent({ type: 'commented', page: 2 });
  expect(eventText(event, 'reader', 'en')).toBe('Xochilt Casas Chavez commented on page 2');
  expect(eventText(event, 'actor', 'es')).toBe('Comentaste en la página 2');
});

it('names the document that a comment is on', () => {
  const event = feedEvent({ type: 'commented', page: 2, documentName: 'Anexo.pdf' });
  expect(eventText(event, 'actor', 'en')).toBe('You commented on page 2 of Anexo.pdf');
});

it('says when the event calls the reader to act', () => {
  expect(eventText(feedEvent({ yourTurn: true }), 'reader', 'es')).toBe(
    'Xochilt Casas Chavez firmó. Es tu turno',
  );
});

it('blames no one for a deadline', () => {
  const event = feedEvent({ type: 'voided', actorId: null, actorName: null });
  expect(eventText(event, 'reader', 'en')).toBe('Voided: the deadline passed');
});

it.each(LOCALES)('has a sentence of its own for every type in %s', locale => {
  const sentences = EVENT_TYPES.map(type => eventText(feedEvent({ type }), 'reader', locale));
  expect(new Set(sentences).size).toBe(EVENT_TYPES.length);
});

it('copes with a type from a newer server', () => {
  expect(eventText(feedEvent({ type: 'notarised' as EventType }), 'reader', 'en')).toBe(
    'The envelope was updated',
  );
});
