export const studio = {
  installment: {
    status: { paid: 'Paid', due: 'Due', overdue: 'Overdue' },
    partPaid: '{{paid}} paid, {{left}} left',
  },
};

export const studioErrors = {};
