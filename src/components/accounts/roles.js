export const ROLES = {
  employee: {
    label: 'Employee',
    icon: 'user',
    description: 'Carries out visits and sees their own work.',
  },
  admin: {
    label: 'Admin',
    icon: 'shield',
    description: 'Plans and reviews everyone’s visits, and manages sites and people.',
  },
};

export const ROLE_OPTIONS = Object.entries(ROLES).map(([value, { label }]) => ({ value, label }));
