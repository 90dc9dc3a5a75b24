import type { ReactNode } from 'react';

import { HandoverDetails, HandoverFigures } from '@/components/cash/HandoverDetails';
import { RequestStatement, TransactionRequestDetails } from '@/components/cash/TransactionRequestDetails';
import { AccountOpeningDetails, RequestedAccount } from '@/components/submissions/AccountOpeningDetails';
import { LoanDetails, LoanTerms } from '@/components/submissions/LoanDetails';
import { MerchantDetails, MerchantIdentity } from '@/components/submissions/MerchantDetails';
import type { IconName } from '@/components/ui/Icon';
import type { SubmissionDetail, SubmissionKind } from '@/lib/api/submissions';

/** What differs between the kinds of submission, in Approvals and in My submissions. */
export interface KindView<Detail = SubmissionDetail> {
  /** The detail screen's title. */
  title: string;
  /** Starts a list row's subtitle. */
  shortLabel: string;
  /** Labels the filter chip. */
  pluralLabel: string;
  /** Completes "to approve the …". */
  noun: string;
  icon: IconName;
  /** One-tap reasons in the rejection sheet. */
  commonRejectionReasons: string[];
  /** The form that takes `correctionOf`. Absent when a rejection cannot be corrected. */
  correctionPath?: '/open-account' | '/onboard-merchant' | '/loan-application';
  /** The business or person that the submission is about. */
  getSubject(detail: Detail): string;
  /** Rendered in the summary card, below the amount of a detail that has `amountMinor`. */
  renderHighlights(detail: Detail): ReactNode;
  /** Rendered below the summary card. */
  renderDetails(detail: Detail): ReactNode;
}

const KIND_VIEWS: { [Kind in SubmissionKind]: KindView<Extract<SubmissionDetail, { kind: Kind }>> } = {
  loan: {
    title: 'Loan application',
    shortLabel: 'Loan',
    pluralLabel: 'Loans',
    noun: 'loan',
    icon: 'document-text',
    commonRejectionReasons: ['Documents are unclear', 'Revenue isn’t proven', 'Amount is too high'],
    correctionPath: '/loan-application',
    getSubject: (loan) => loan.merchant.businessName,
    renderHighlights: (loan) => <LoanTerms loan={loan} />,
    renderDetails: (loan) => <LoanDetails loan={loan} />,
  },
  account_opening: {
    title: 'Account opening',
    shortLabel: 'Account',
    pluralLabel: 'Accounts',
    noun: 'account',
    icon: 'person-add',
    commonRejectionReasons: ['ID photo is unclear', 'Details don’t match the ID', 'ID has expired'],
    correctionPath: '/open-account',
    getSubject: (opening) => opening.customer.fullName,
    renderHighlights: (opening) => <RequestedAccount opening={opening} />,
    renderDetails: (opening) => <AccountOpeningDetails opening={opening} />,
  },
  merchant: {
    title: 'Merchant',
    shortLabel: 'Merchant',
    pluralLabel: 'Merchants',
    noun: 'onboarding',
    icon: 'storefront',
    commonRejectionReasons: ['Shop photo is unclear', 'Registration no. is wrong', 'Location is wrong'],
    correctionPath: '/onboard-merchant',
    getSubject: (merchant) => merchant.businessName,
    renderHighlights: (merchant) => <MerchantIdentity merchant={merchant} />,
    renderDetails: (merchant) => <MerchantDetails merchant={merchant} />,
  },
  handover: {
    title: 'Cash handover',
    shortLabel: 'Handover',
    pluralLabel: 'Handovers',
    noun: 'handover',
    icon: 'wallet',
    commonRejectionReasons: ['The count doesn’t match', 'A note is damaged or fake'],
    getSubject: (handover) => handover.agentName,
    renderHighlights: (handover) => <HandoverFigures handover={handover} />,
    renderDetails: (handover) => <HandoverDetails handover={handover} />,
  },
  reversal: {
    title: 'Reversal',
    shortLabel: 'Reversal',
    pluralLabel: 'Reversals',
    noun: 'reversal',
    icon: 'arrow-undo',
    commonRejectionReasons: ['The transaction is correct', 'The customer doesn’t agree'],
    getSubject: (reversal) => reversal.transaction.customerName,
    renderHighlights: (reversal) => <RequestStatement request={reversal} />,
    renderDetails: (reversal) => <TransactionRequestDetails request={reversal} />,
  },
  cash_return: {
    title: 'Cash return',
    shortLabel: 'Cash return',
    pluralLabel: 'Cash returns',
    noun: 'cash return',
    icon: 'cash',
    commonRejectionReasons: ['The customer hasn’t received it', 'The customer couldn’t be reached'],
    getSubject: (cashReturn) => cashReturn.transaction.customerName,
    renderHighlights: (cashReturn) => <RequestStatement request={cashReturn} />,
    renderDetails: (cashReturn) => <TransactionRequestDetails request={cashReturn} />,
  },
};

export const SUBMISSION_KINDS = Object.keys(KIND_VIEWS) as SubmissionKind[];

export function getKindView(kind: SubmissionKind): KindView {
  return KIND_VIEWS[kind];
}
