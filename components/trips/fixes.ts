import type {Finding} from '../../models/trips/findings';
import type {Trip} from '../../models/trips/trip';
import type {Gap} from '../../services/paperwork/gaps';
import type {useAppNavigation} from '../routes';

type Navigation = ReturnType<typeof useAppNavigation>;

/** Opens the place where a finding is put right, or where a good one can be seen. */
export function openFinding(
  {navigate}: Navigation,
  {id: tripId, waterTempC}: Trip,
  finding: Finding,
): void {
  switch (finding.reason) {
    case 'noCard':
      return navigate('CertificationForm');
    case 'cardExpires':
      return navigate('CertificationDetail', {
        certificationId: finding.card.id,
      });
    case 'noPolicy':
      return navigate('InsuranceForm');
    case 'entryLevelOnly':
    case 'beyondLimit':
    case 'certified':
    case 'uncovered':
    case 'insured':
      return navigate('Cards');
    case 'serviceDueByDate':
    case 'serviceDueByDives':
    case 'serviceDuringTrip':
      return navigate('GearDetail', {gearId: finding.item.id});
    case 'serviced':
      return navigate('Gear');
    case 'essentialsMissing':
    case 'allRented':
    case 'unsized':
    case 'sized':
    case 'noRentals':
      return navigate('TripForm', {tripId, onlyRentals: true});
    case 'noSuit':
    case 'suitTooThin':
    case 'suited':
      return navigate(
        'Calculator',
        waterTempC === null ? undefined : {waterTempC},
      );
    case 'noName':
    case 'noBirthDate':
    case 'noNameOrBirthDate':
    case 'identified':
      return navigate('Profile');
    case 'longBreak':
      return navigate('DayEntry');
    default:
      return finding satisfies never;
  }
}

/** Opens the form that fills a gap in the paperwork. */
export function openGap(
  {navigate}: Navigation,
  trip: Trip,
  {source}: Gap,
): void {
  switch (source.type) {
    case 'contact':
      return navigate('Profile', {section: 'paperwork'});
    case 'experience':
    case 'body':
      return navigate('Profile', {section: source.type});
    case 'trip':
      return navigate('TripForm', {tripId: trip.id});
    case 'certification':
      return navigate('CertificationForm', {certificationId: source.card.id});
    case 'insurance':
      return navigate('InsuranceForm', {insuranceId: source.card.id});
  }
}
