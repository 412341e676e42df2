import { formatPhone } from '../../../domain/phone';
import { formatPosition, PRECISE_WITHIN_M, type Position } from '../../../domain/position';
import { placeDetails } from '../../../domain/texts/phrases';
import { formatDayAndTime, formatDuration, UTC, type Instant } from '../../../domain/time';
import { isRoundTrip, type TrackPoint } from '../../../domain/trip/trip';
import { formatDistance, type Units } from '../../../domain/units';
import { describeWatercraft } from '../../../domain/watercraft/describe';
import { formatLength } from '../../../domain/watercraft/length';
import { GEAR_NAMES, RADIO_NAMES } from '../../../domain/watercraft/watercraft';
import type { View } from './view';

/** One labelled fact, as plain words for the page and for the e-mail alike. */
export interface Fact {
  label: string;
  lines: string[];
  /** Its first line is what a searcher needs most. */
  isKey?: boolean;
}

const COMPASS: Record<string, string> = { N: 'north', S: 'south', E: 'east', W: 'west' };

/** Empty when there is nothing to say, so that no label stands alone. */
function fact(label: string, given: (string | false | undefined)[], isKey = false): Fact[] {
  const lines = given.flatMap(line => line || []);
  return lines.length > 0 ? [{ label, lines, isKey }] : [];
}

function keyFact(label: string, given: (string | false | undefined)[]): Fact[] {
  return fact(label, given, true);
}

function spokenPosition(position: Position): string {
  return [...formatPosition(position).matchAll(/(\d+) ([\d.]+)([NSEW])/g)]
    .map(
      ([, degrees, minutes, side = '']) =>
        `${Number(degrees)} degrees ${Number(minutes)} minutes ${COMPASS[side]}`,
    )
    .join(', ');
}

export function dayAndTime({ zone }: View, at: Instant): string {
  return formatDayAndTime(Date.parse(at), zone);
}

export function lateness({ trip, now }: View): string {
  return formatDuration(now - Date.parse(trip.expectedReturnAt));
}

/** With its country code, since the reader could be anywhere. */
export function boaterPhone({ boater }: View): string {
  return formatPhone(boater.phone, undefined);
}

export function describeAccuracy({ accuracyM }: TrackPoint, units: Units): string {
  const distance = formatDistance(accuracyM, units);
  return accuracyM > PRECISE_WITHIN_M
    ? `Approximate, within ${distance}`
    : `Accurate to ${distance}`;
}

export function positionFacts(view: View): Fact[] {
  const last = view.points.at(-1);
  if (!last) return keyFact('Last position', ['No position received']);
  const at = Date.parse(last.recordedAt);
  const isReadOut = view.stage === 'overdue';
  return [
    ...keyFact('Last position', [formatPosition(last), isReadOut && spokenPosition(last)]),
    ...keyFact('Recorded', [
      `${formatDuration(view.now - at)} ago`,
      dayAndTime(view, last.recordedAt),
      isReadOut && view.zone(at).label !== 'UTC' && formatDayAndTime(at, UTC),
      describeAccuracy(last, view.boater.units),
      last.batteryPct !== undefined && `Phone battery ${Math.round(last.batteryPct)}%`,
    ]),
  ];
}

function peopleFacts({ trip }: View): Fact[] {
  return fact('People aboard', [String(trip.peopleAboard)]);
}

function lookFacts({ trip: { watercraft: craft } }: View): Fact[] {
  const otherUnit = craft.lengthUnit === 'm' ? 'ft' : 'm';
  return keyFact('Boat', [
    ...describeWatercraft(craft),
    `Length ${formatLength(craft)} (${formatLength(craft, otherUnit)})`,
    craft.features && `Stands out: ${craft.features}`,
    craft.engine && `Engine: ${craft.engine}`,
  ]);
}

function passageFacts(view: View): Fact[] {
  const { trip, showsWhereabouts } = view;
  // A label can be a position, and notes often say where the car is.
  if (!showsWhereabouts) return [];
  return [
    ...fact('From', [
      ...placeDetails(trip.start),
      `Plan filed ${dayAndTime(view, trip.firstFiledAt ?? trip.submittedAt)}`,
    ]),
    ...fact(
      'Bound for',
      isRoundTrip(trip) ? ['Round trip, back to the start'] : placeDetails(trip.destination),
    ),
    ...fact('Notes', trip.notes?.split('\n') ?? []),
  ];
}

function equipmentFacts({ trip: { watercraft: craft }, showsWhereabouts }: View): Fact[] {
  const vehicle = [craft.vehicle, craft.vehiclePlate && `Plate ${craft.vehiclePlate}`];
  return [
    ...fact('Vehicle at the launch', showsWhereabouts ? vehicle : []),
    ...fact('Radio and beacon', [
      ...(craft.radios ?? []).map(radio => RADIO_NAMES[radio]),
      craft.callSign && `Call sign ${craft.callSign}`,
      craft.mmsi && `MMSI ${craft.mmsi}`,
      craft.beaconId && `Beacon ID ${craft.beaconId}`,
    ]),
    ...fact(
      'Safety gear',
      (craft.safetyGear ?? []).map(gear => GEAR_NAMES[gear]),
    ),
  ];
}

export function planFacts(view: View): Fact[] {
  const due = fact('Due back', [dayAndTime(view, view.trip.expectedReturnAt)]);
  return [...due, ...peopleFacts(view), ...passageFacts(view)];
}

export function craftFacts(view: View): Fact[] {
  return [...lookFacts(view), ...equipmentFacts(view)];
}

/** In the order in which rescue services ask. */
export function reportFacts(view: View): Fact[] {
  return [
    ...keyFact('Overdue', [
      `${view.boater.fullName} is ${lateness(view)} late`,
      `Due back ${dayAndTime(view, view.trip.expectedReturnAt)}`,
      `Mobile ${boaterPhone(view)}`,
    ]),
    ...positionFacts(view),
    ...peopleFacts(view),
    ...lookFacts(view),
    ...passageFacts(view),
    ...equipmentFacts(view),
  ];
}

/** Opens the reader's mail app with the whole report. The link is first, as some apps cut it short. */
export function reportMailLink(view: View): string {
  const query = new URLSearchParams({
    subject: `Overdue boater: ${view.boater.fullName}`,
    body: [
      `Report as of ${formatDayAndTime(view.now, view.zone)}. Map and updates:\r\n${view.trip.viewUrl}`,
      ...reportFacts(view).map(({ label, lines }) => [`${label}:`, ...lines].join('\r\n')),
    ].join('\r\n\r\n'),
  });
  // Mail apps do not read "+" as a space.
  return `mailto:?${query.toString().replaceAll('+', '%20')}`;
}
