import type {ImportField} from '../fields';

/**
 * What a header must say to mean a field, best first, in the concepts of
 * `header-words.ts`. A pattern with `?` counts only if the values agree.
 * Fields choose their columns in this order.
 */
export const HEADER_PATTERNS: Record<ImportField, string> = {
  date: 'date, start date, date time, date clock, start date time, start date clock, day date, start time?, start?, day?, time?',
  sampleTime:
    'sample time, elapsed time?, elapsed?, time?, runtime?, runtime time?',
  entryTime:
    'start time, start clock, clock, time day, start?, time?, date time?',
  duration:
    'bottom time, total bottom time, dive time, duration, time duration, water time, max time, runtime time, runtime, total runtime, total runtime time, total duration, total time, total?, time?, elapsed time?',
  exitTime: 'end time?, end clock?, end?, end date?, end date time?',
  maxDepth: 'max depth, depth, bottom depth, max water depth, sample depth',
  number: 'dive number?, number?, dive?',
  site: 'site, site location, site place, place, location, name?',
  location:
    'location, place, site location?, region, site region, country, site country, region country, location country',
  waterTemp:
    'min water temperature, bottom water temperature, min temperature, bottom temperature, depth temperature, max depth temperature, water depth temperature, water max depth temperature, water temperature, temperature, water?, sample water temperature, sample temperature, surface water temperature, max water temperature, surface temperature, max temperature',
  waterType: 'water type, salinity?, salinity water?, water?',
  suit: 'suit, suit type, suit thickness, thickness?, suit used, equipment?',
  lead: 'weight, total weight, weight used',
  leadFeel: 'weight feel',
  startPressure:
    'start pressure, start tank pressure, start air pressure, start gas pressure, start air?, start tank?, start gas?',
  endPressure:
    'end pressure, end tank pressure, end air pressure, end gas pressure, end air?, end tank?, end gas?',
  tank: 'tank size, tank material, tank type?, tank?, tank size type, size?, material?',
  gas: 'oxygen, gas oxygen, tank oxygen, gas?, gas type?, tank gas?, air gas?, air type?, sample oxygen',
  helium: 'helium?, gas helium?, tank helium?, sample helium?',
  buddy: 'buddy, buddy second',
  comfort: 'comfort, comfort feel, suit comfort, feel?',
  notes: 'notes',
  tags: 'tags',
  unitSystem: 'imperial units?, imperial?, units?',
};
