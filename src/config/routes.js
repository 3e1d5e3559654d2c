/** Route names. A comment lists the parameters of the route; `?` marks an optional one. */
export const ROUTES = Object.freeze({
  Login: 'Login',
  ForgotPassword: 'ForgotPassword',
  ResetPassword: 'ResetPassword', // code
  AcceptInvitation: 'AcceptInvitation', // code
  NotFound: 'NotFound',

  Tabs: 'Tabs',
  Profile: 'Profile',
  Privacy: 'Privacy',
  ChangePassword: 'ChangePassword',
  Sync: 'Sync',

  Today: 'Today',
  Visits: 'Visits',
  Tasks: 'Tasks',
  TeamMap: 'TeamMap',
  Activity: 'Activity',
  Visit: 'Visit', // visitId
  Checklist: 'Checklist', // visitId
  VisitCompleted: 'VisitCompleted', // visitId
  PlanVisit: 'PlanVisit',
  Planner: 'Planner',
  OfficeLog: 'OfficeLog',

  Overview: 'Overview',
  ReviewItems: 'ReviewItems',
  LiveMap: 'LiveMap',
  Agenda: 'Agenda',
  AdminVisits: 'AdminVisits',
  VisitPanel: 'VisitPanel', // visitId
  VisitForm: 'VisitForm', // visitId?, siteId?, assigneeId?, start?, followUpOfId?
  Sites: 'Sites',
  Site: 'Site', // siteId
  SiteForm: 'SiteForm', // siteId?
  SiteImport: 'SiteImport',
  Checklists: 'Checklists',
  ChecklistEditor: 'ChecklistEditor', // templateId?, copyOfId?
  People: 'People',
  Person: 'Person', // userId
  PersonActivity: 'PersonActivity', // userId
  Reports: 'Reports',
  Settings: 'Settings',
  More: 'More',
});

/** URL patterns by route name. Parameters that a pattern omits go in the query string. */
export const ROUTE_PATHS = Object.freeze({
  Login: 'login',
  ForgotPassword: 'forgot-password',
  ResetPassword: 'reset-password',
  AcceptInvitation: 'accept-invitation',
  NotFound: '*',

  Profile: 'profile',
  Privacy: 'privacy',
  ChangePassword: 'profile/password',
  Sync: 'sync',

  Today: 'today',
  Visits: 'visits',
  Tasks: 'tasks',
  TeamMap: 'team-map',
  Activity: 'activity',
  Visit: 'visits/:visitId',
  Checklist: 'visits/:visitId/checklist',
  VisitCompleted: 'visits/:visitId/completed',
  PlanVisit: 'visits/new',
  Planner: 'planner',
  OfficeLog: 'office-log',

  Overview: 'admin/overview',
  ReviewItems: 'admin/needs-attention',
  LiveMap: 'admin/live-map',
  Agenda: 'admin/agenda',
  AdminVisits: 'admin/visits',
  VisitPanel: 'admin/visits/:visitId',
  VisitForm: 'admin/visits/edit',
  Sites: 'admin/sites',
  Site: 'admin/sites/:siteId',
  SiteForm: 'admin/sites/edit',
  SiteImport: 'admin/sites/import',
  Checklists: 'admin/checklists',
  ChecklistEditor: 'admin/checklists/edit',
  People: 'admin/people',
  Person: 'admin/people/:userId',
  PersonActivity: 'admin/people/:userId/activity',
  Reports: 'admin/reports',
  Settings: 'admin/settings',
  More: 'admin/more',
});
