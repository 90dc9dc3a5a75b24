import type { Href } from 'expo-router';

import type { IconName } from '@/components/ui/Icon';
import type { Profile } from '@/lib/api/types';

export interface Destination {
  label: string;
  icon: IconName;
  href: Href;
  isSupervisorOnly?: boolean;
}

const HISTORY: Destination = { label: 'History', icon: 'time', href: '/history' };

export const APPROVALS: Destination = {
  label: 'Approvals',
  icon: 'shield-checkmark',
  href: '/approvals',
  isSupervisorOnly: true,
};

const CASH_HANDOVER: Destination = { label: 'Cash handover', icon: 'wallet', href: '/cash' };

export const HOME: Destination = { label: 'Home', icon: 'home', href: '/' };

const COMMON_TILE_DESTINATIONS: Destination[] = [
  { label: 'Transfer', icon: 'swap-horizontal', href: '/transfer' },
  { label: 'Open account', icon: 'person-add', href: '/open-account' },
  { label: 'Onboard merchant', icon: 'storefront', href: '/onboard-merchant' },
  { label: 'Loan application', icon: 'document-text', href: '/loan-application' },
  HISTORY,
];

export function listTileDestinations(role: Profile['role']): Destination[] {
  return [...COMMON_TILE_DESTINATIONS, role === 'supervisor' ? APPROVALS : CASH_HANDOVER];
}

export const MENU_DESTINATIONS: Destination[] = [
  HOME,
  { label: 'Customers', icon: 'people', href: '/customers' },
  HISTORY,
  { label: 'My submissions', icon: 'file-tray-full', href: '/submissions' },
  CASH_HANDOVER,
  APPROVALS,
  { label: 'Branch cash', icon: 'business', href: '/branch-cash', isSupervisorOnly: true },
  { label: 'Settings', icon: 'settings', href: '/settings' },
];

export function filterDestinations(destinations: Destination[], role: Profile['role']): Destination[] {
  return destinations.filter(({ isSupervisorOnly }) => !isSupervisorOnly || role === 'supervisor');
}
