export const pro = {
  gate: {
    title: 'For grown-ups',
    ask: 'Type this number in digits',
    field: 'The number in digits',
    wrong: 'Not that one. Here is a new number.',
    submit: 'Continue',
  },
  title: 'Pro',
  pitch: 'Open grades 6 to 1',
  benefits: {
    grades: 'Every mode, mock exam and worksheet for grades 6 to 1',
    flash: 'Flash up to dan 10, at any speed',
    family: 'Every child on this device, with no ads and no account',
  },
  plans: 'Plans',
  monthly: 'Monthly',
  yearly: 'Yearly',
  billed: {
    monthly: '{{price}} a month',
    yearly: '{{price}} a year',
  },
  trial: 'First week free',
  buy: 'Buy',
  restore: 'Restore',
  noPlans: 'The plans could not be loaded.',
  forbidden:
    'Purchases are turned off on this device. To buy or restore, allow in-app purchases in Screen Time for a moment. Pro stays open when you turn them off again.',
  links: {
    manage: 'Manage or cancel',
    terms: 'Terms of use',
    privacy: 'Privacy policy',
    noBrowser: 'This device would not open the page. It is at {{url}}',
    noStore: 'The store would not open. Your plan is under Subscriptions in your store account.',
  },
  terms: {
    local:
      'No money is charged in this version. Buy opens Pro on this device until the plan or its free week ends, and nothing renews.',
    store:
      'Your store account is charged when you buy, or when the free week ends. The plan renews at the same price each period unless you cancel in your store’s subscription settings at least 24 hours before it ends. The free week is offered once.',
  },
  rehearse: 'Development: {{name}}',
  status: {
    busy: 'One moment…',
    slow: 'Waiting for the store. Pro opens as soon as it answers.',
    pending: 'Waiting for approval',
    failed: "Purchase couldn't be completed. Try again later.",
    nothingToRestore: 'No purchase was found to restore.',
  },
  active: 'Pro is active',
  inactive: 'Free: grades 10 to 7',
  until: 'This period ends on {{date}}',
  shared: 'Shared by your family',
  done: 'Done',
};
