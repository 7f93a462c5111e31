import partition from 'lodash/partition';
import type { DashboardCardKey, Settings } from './settings';

export type DashboardCard = Settings['dashboardCards'][number];

export function moveCard(
  cards: DashboardCard[],
  key: DashboardCardKey,
  toIndex: number,
): DashboardCard[] {
  const [moved, others] = partition(cards, card => card.key === key);
  return [...others.slice(0, toIndex), ...moved, ...others.slice(toIndex)];
}

export function setCardVisibility(
  cards: DashboardCard[],
  key: DashboardCardKey,
  isVisible: boolean,
): DashboardCard[] {
  return cards.map(card => (card.key === key ? { key, isVisible } : card));
}
