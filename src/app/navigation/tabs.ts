export const TABS = [
  { name: 'Dashboard', icon: 'view-dashboard-outline' },
  { name: 'Transactions', icon: 'format-list-bulleted' },
  { name: 'Projects', icon: 'briefcase-outline' },
  { name: 'Invoices', icon: 'file-document-outline' },
  { name: 'More', icon: 'dots-horizontal' },
] as const;

/** Also the route name of the tab's first screen. */
export type TabName = (typeof TABS)[number]['name'];
