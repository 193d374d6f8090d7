import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Absent} from '../generic/Absent';
import {useRecord} from '../generic/hooks/use-live-query';
import {type RouteProps, useAppNavigation} from '../routes';
import {CardDetail} from './CardDetail';

export function CertificationDetail({
  route: {params},
}: RouteProps<'CertificationDetail'>): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const card = useRecord('certification', params.certificationId);
  if (!card) {
    return <Absent record={card} />;
  }
  return (
    <CardDetail
      title={t('cards.certification.title')}
      card={{...card, type: 'certification'}}
      onEdit={() => navigation.navigate('CertificationForm', params)}
    />
  );
}
