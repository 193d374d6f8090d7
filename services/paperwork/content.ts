import {
  type Certification,
  highestFirst,
} from '../../models/cards/certification';
import type {Insurance} from '../../models/cards/insurance';
import {compareText} from '../../models/text';
import type {PaperworkFacts} from '../../models/trips/facts';
import {otherShoeSizes} from '../../models/trips/shoe-size';
import {joinFacts} from '../../translation/formatter';
import type {en} from '../../translation/resources/en';
import type {Block, Field, Form} from './form';
import {cardName, type CardSource, photosOf} from './gaps';
import type {Writer} from './writer';

type SectionKey = keyof typeof en.paperwork.sections;

/** For a date that a card need not have, where a ruled line would ask for one. */
const NO_DATE = '–';

function diverBlocks(
  {profile, career}: PaperworkFacts,
  email: string,
  writer: Writer,
): Block[] {
  // A missing name or birth date is a red readiness row.
  const required = writer.fieldsFrom(undefined);
  const field = writer.fieldsFrom({type: 'contact'});
  const figure = writer.fieldsFrom({type: 'experience'});
  const {date, inBothUnits, format} = writer;
  return [
    {
      kind: 'fields',
      fields: [
        required('name', profile.displayName),
        required('birthDate', date(profile.birthDate)),
        field('nationality', profile.nationality),
        field('email', email, 8),
        field('phone', profile.phone),
        field('emergencyName', profile.emergencyName),
        field('emergencyPhone', profile.emergencyPhone),
        field('medical', date(profile.medicalOn)),
      ],
    },
    {
      kind: 'figures',
      fields: [
        // An empty logbook does not mean that its diver has never dived.
        figure(
          'diveCount',
          career.diveCount > 0 ? format.number(career.diveCount) : null,
        ),
        figure('lastDive', date(career.lastDiveOn)),
        figure('deepest', inBothUnits('depth', career.deepestM)),
      ],
    },
  ];
}

function tripFields(
  {trip}: PaperworkFacts,
  {fieldsFrom, format, inBothUnits}: Writer,
): Field[] {
  const field = fieldsFrom({type: 'trip'});
  return [
    field('destination', trip.destination),
    field('dates', format.dateRange(trip.startDate, trip.endDate)),
    field('shop', trip.shopName),
    field('plannedDives', trip.plannedDives?.toString()),
    field('plannedDepth', inBothUnits('depth', trip.plannedMaxDepthM)),
    field('waterTemp', inBothUnits('temperature', trip.waterTempC)),
  ];
}

function certificationRow(
  card: Certification | undefined,
  {fieldsFrom, date}: Writer,
): Field[] {
  const field = fieldsFrom(card && {type: 'certification', card});
  return [
    field('agency', card?.agency, 1.5),
    field('level', card?.level, 3.5),
    field('cardNumber', card?.cardNumber, 3),
    field('issued', card && (date(card.issuedOn) ?? NO_DATE), 2),
    field('expires', card && (date(card.expiresOn) ?? NO_DATE), 2),
  ];
}

function policyRow(
  card: Insurance | undefined,
  {fieldsFrom, date}: Writer,
): Field[] {
  const field = fieldsFrom(card && {type: 'insurance', card});
  return [
    field('insurer', card?.insurer, 2.5),
    field('hotline', card?.emergencyPhone, 2.5),
    field('policyNumber', card?.policyNumber, 3),
    field('validFrom', card && date(card.validFrom), 2),
    field('validTo', card && date(card.validTo), 2),
  ];
}

/** With nothing to list, one row of ruled lines. */
function table<Item>(items: Item[], rowOf: (item?: Item) => Field[]): Block {
  return {kind: 'table', rows: items.length > 0 ? items.map(rowOf) : [rowOf()]};
}

function shoeSizes(sizeEU: number | null, {format}: Writer): string | null {
  if (sizeEU === null) {
    return null;
  }
  const eu = format.number(sizeEU);
  const others = otherShoeSizes(sizeEU);
  return others
    ? format.t('paperwork.shoeSizes', {
        eu,
        uk: format.number(others.uk),
        usMen: format.number(others.usMen),
      })
    : `EU ${eu}`;
}

function adviceFields(
  {advice, loggedLeadKg}: PaperworkFacts,
  writer: Writer,
): Field[] {
  if (advice === null) {
    return [];
  }
  const {format, inBothUnits} = writer;
  const {suggestedStep, leadKg, personalLeadKg} = advice;
  // The blank body weight already explains a blank lead.
  const field = writer.fieldsFrom(undefined);
  return [
    field('suit', format.suggestedSuit(suggestedStep)),
    field('lead', inBothUnits('lead', personalLeadKg ?? leadKg)),
    ...(loggedLeadKg === null
      ? []
      : [field('loggedLead', inBothUnits('lead', loggedLeadKg))]),
  ];
}

function sizeFields(facts: PaperworkFacts, writer: Writer): Field[] {
  const field = writer.fieldsFrom({type: 'body'});
  const {heightCm, bodyWeightKg, shoeSizeEU, suitSize} = facts.profile;
  return [
    field('height', writer.inBothUnits('height', heightCm), 3),
    field('bodyWeight', writer.inBothUnits('bodyWeight', bodyWeightKg), 2.5),
    field('suitSize', suitSize, 2.5),
    field('shoeSize', shoeSizes(shoeSizeEU, writer)),
    ...adviceFields(facts, writer),
  ];
}

function rentalBlock({trip}: PaperworkFacts, {format: {t}}: Writer): Block {
  if (trip.rentals.length === 0) {
    return {kind: 'note', text: t('paperwork.noRentals')};
  }
  return {
    kind: 'fields',
    fields: trip.rentals.map(({category, size, oneSize}) => ({
      label: t(`gear.categories.${category}`),
      value: oneSize ? t('trips.rentals.oneSize') : size,
      span: 2,
    })),
  };
}

/** Policies that cover some of the trip. A shop has no use for last year's. */
function policiesFor({policies, trip}: PaperworkFacts): Insurance[] {
  return policies
    .filter(
      policy =>
        policy.validFrom <= trip.endDate && policy.validTo >= trip.startDate,
    )
    .sort((a, b) => compareText(a.validFrom, b.validFrom));
}

/** The cards whose photos go on the form. */
export function cardsFor(facts: PaperworkFacts): CardSource[] {
  return [
    ...highestFirst(facts.certifications).map((card): CardSource => ({
      type: 'certification',
      card,
    })),
    ...policiesFor(facts).map((card): CardSource => ({
      type: 'insurance',
      card,
    })),
  ];
}

function photoBlock(source: CardSource, {format: {t}}: Writer): Block {
  return {
    kind: 'card',
    title: cardName(source),
    sides: photosOf(source).map(({side, photoId}) => ({
      caption: t(`paperwork.${side}`),
      photoId,
    })),
  };
}

/** What the shop's form says. */
export function shopForm(
  facts: PaperworkFacts,
  email: string,
  writer: Writer,
): Form {
  const {format} = writer;
  const {t} = format;
  const {profile, trip} = facts;
  const blocks: Record<SectionKey, Block[]> = {
    diver: diverBlocks(facts, email, writer),
    certifications: [
      table(highestFirst(facts.certifications), card =>
        certificationRow(card, writer),
      ),
    ],
    insurance: [table(policiesFor(facts), policy => policyRow(policy, writer))],
    trip: [{kind: 'fields', fields: tripFields(facts, writer)}],
    sizes: [{kind: 'fields', fields: sizeFields(facts, writer)}],
    rentals: [rentalBlock(facts, writer)],
    signature: [
      {
        kind: 'signature',
        statement: t('paperwork.statement'),
        labels: [t('paperwork.placeAndDate'), t('paperwork.signature')],
      },
    ],
    photos: cardsFor(facts)
      .filter(source => photosOf(source).length > 0)
      .map(source => photoBlock(source, writer)),
  };
  return {
    title: t('paperwork.title'),
    subtitle: joinFacts(
      profile.displayName,
      trip.destination,
      format.dateRange(trip.startDate, trip.endDate),
    ),
    sections: (Object.keys(blocks) as SectionKey[]).map(key => ({
      heading: t(`paperwork.sections.${key}`),
      blocks: blocks[key],
    })),
    footer: joinFacts(profile.displayName, t('paperwork.madeWith')),
    pageLabel: (page, pageCount) => t('paperwork.page', {page, pageCount}),
  };
}
