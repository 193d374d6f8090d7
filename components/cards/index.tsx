import type {FeatureStack} from '../routes';
import {CardList} from './CardList';
import {CertificationDetail} from './CertificationDetail';
import {CertificationForm} from './CertificationForm';
import {Counter} from './Counter';
import {InsuranceDetail} from './InsuranceDetail';
import {InsuranceForm} from './InsuranceForm';
import {InsuranceReminders} from './InsuranceReminders';

export const cardsStack: FeatureStack = {
  pages: {Cards: CardList, CertificationDetail, InsuranceDetail},
  tasks: {CertificationForm, InsuranceForm, Counter},
  Background: InsuranceReminders,
};
