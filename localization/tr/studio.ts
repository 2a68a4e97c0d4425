import type { Translation } from '../dictionary';
import type * as en from '../en/studio';

export const studio: Translation<typeof en.studio> = {
  installment: {
    status: { paid: 'Ödendi', due: 'Ödenecek', overdue: 'Gecikti' },
    partPaid: '{{paid}} ödendi, {{left}} kaldı',
  },
};

export const studioErrors: Translation<typeof en.studioErrors> = {};
