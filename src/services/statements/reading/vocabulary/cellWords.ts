import { joinExactPatterns, joinPatterns } from './joinPatterns';

// Patterns match the output of `toKeywords`.

// `Payment`, `sale` and `transfer` are absent: their direction depends on the account.
export const MONEY_IN_FLAG = joinExactPatterns(
  /[ckh+]|cr|crdt|[ck]redito?|deposit|in|inflow|incom(e|ing)|(money|paid) in|received/,
  /bij|haben|einnahme|eingang|recette|abono|ingreso|entra[dt]a|receita|prijem/,
  /приход|доход|入金|收入|収入|입금/,
);

export const MONEY_OUT_FLAG = joinExactPatterns(
  /[ds-]|d[rb]|dbit|deb[ie]to?|withdrawal|out|outflow|outgoing|(money|paid) out|expenses?/,
  /af|soll|ausgabe|ausgang|depense|cargo|gasto|uscita|saida|despesa|vydaj/,
  /расход|出金|支出|출금/,
);

export const PENDING_STATUS = joinPatterns(
  /^(pending|pdng|futr|processing|authori[sz](ed|ation)|uncaptured|unpaid|unclaimed)\b/,
  /^(scheduled|reserved|on hold|held|en attente|pendiente|pendente|in behandeling)\b/,
  /vorgemerkt|ausstehend|reserver[ae]t/,
);

export const NOT_COMPLETED_STATUS = joinPatterns(
  /^(failed|declined|denied|rejected|refused|cancell?ed|reverted|void(ed)?|expired)\b/,
  /^(removed|blocked|incomplete|requires|abgelehnt|storniert|annule|refuse|cancelad|rechazad)/,
);

export const COMPLETED_STATUS =
  /^(completed?|posted|cleared|booked|settled)$|gebucht$/;

/** An authorization is followed by a row for the payment itself. */
export const INFORMATIONAL_LABEL = /^(memo|info|general authori[sz]ation)$/;

const BALANCE_LABEL = joinPatterns(
  /(opening|closing|beginning|starting|ending|previous|available|daily) balance/,
  /(balance )?(brought|carried) forward|balance (forward|[bc] ?f(wd)?)/,
  /total (debits?|credits?|withdrawals|deposits)/,
  /(anfangs|end|schluss|begin|eind)saldo|((alter|neuer) )?kontostand|(ancien|nouveau) solde/,
  /solde (initial|final|precedent)|((ingaende|utgaende) )?saldo|s a l d o/,
  /saldo (anterior|inicial|iniziale|finale?|do dia|poczatkowe|koncowe)|繰越/,
);

/** Only a date or a figure may follow the label, so `Closing balance workshop` is a transaction. */
export const BALANCE_ROW = new RegExp(
  `^(?:${BALANCE_LABEL.source})( (as of|as at|at|on|am|vom|au|per))?[\\d ]*$`,
);

export const TURNOVER_ROW = /^(turnover|apyvarta|apgrozijums|kaive|обороты?)$/;

export const TOTAL_WORD =
  /\b(?:(?:sub)?totals?|totaal|totale|sum|summ[ae]|gesamt)\b|итого|合計/;

const BALANCE_WORD = /\b(balance|bal|solde|[bc] f)\b|saldo\b|kontostand/;

/** No proof on a dated row, since Total and New Balance are also businesses. */
export const SUMMARY_WORD = joinPatterns(TOTAL_WORD, BALANCE_WORD);

export const TOTAL_LABEL = new RegExp(
  `^((grand|sub|month|monthly|daily) )?(?:${TOTAL_WORD.source})( for)?$`,
);

/** How a card's own statement words a repayment. */
export const REPAYMENT_RECEIVED = joinPatterns(
  /(payment|pymt)( received)? thank|thank you for your payment|paiement merci/,
  /ausgleich kreditkarte/,
);

/** On a card's statement, money in with one of these words is a repayment. */
export const PAYMENT_WORD =
  /^payment\b|\b(autopay|pymt|direct debit)\b|(online|mobile|ach) payment/;

/** How a bank's statement words a payment to a card. */
export const REPAYMENT_SENT = joinPatterns(
  /credit (card|crd) (re|e)?(pay|pmt|pymt|autopay|bill)|card repayment|crcardpmt/,
  /payment to .*\bcard\b|\b(amex|american express) (e?payment|ach pmt)|kreditkartenabrechnung/,
);

export const REFUND_WORD = joinPatterns(
  /refund|reversal|chargeback|^return\b|erstattung|ruckzahlung|retoure|rembours/,
  /reembolso|devolucion|rimborso|estorno|terugbetaling|aterbetalning|\bzwrot|возврат|返金/,
);

/** How a processor's statement words a payout to the bank. */
export const PAYOUT_SENT =
  /payout|withdraw|^transfer\b|to bank|auszahlung|abbuchung/;

/** The first group is the name. */
export const PROCESSOR_NAME =
  /\bi?(stripe|paypal|sumup|zettle|square(?= inc)|shopify|mollie)\b/;

/** How a bank's statement words a processor's payout. */
export const PAYOUT_RECEIVED = joinPatterns(/\bpayout\b/, PROCESSOR_NAME);

/** Too weak to mark a transfer alone, but supports an equal amount in another account. */
export const ACCOUNT_WORD = joinPatterns(
  /card|\bcrd\b|karte|carte|visa|amex|autopay|epay|pmt|pymt|transfer|xfer/,
  PROCESSOR_NAME,
);

export const PROCESSOR_ID = /^(ch|py|pi|po|re|txn)_\w+$/;

// A bare `transfer` is absent: banks use it for clients' payments too.
export const OWN_TRANSFER_WORD = joinPatterns(
  /(internal|account) transfer|own account|between accounts|^top ?up\b|umbuchung/,
  /transfer (to|from) (\w+ )?(savings?|sav|checking|chk|chequing)\b|virement interne/,
  /general currency conversion|(bank|card) deposit to pp|general (credit )?card deposit/,
);

/** Wording of money in, which shows that positive amounts are not card spending. */
export const INCOME_WORD = joinPatterns(
  /\b(salary|payroll|deposit|invoice|inv|income|sales|takings|client|dividend|payout)\b/,
  /(transfer|payment) from|gutschrift|gehalt|rechnung|factu(re|ra|ur)|\bvir(ement)? recu/,
);

/** The first money in a new account equals its balance, as an opening balance does. */
export const FIRST_DEPOSIT_WORD = joinPatterns(
  INCOME_WORD,
  /\b(payment|transfer|credit|top ?up)\b|einzahlung|uberweisung|virement/,
  /transferencia|bonifico|storting|振込|入金/,
);

/** Types that are usually money out, so that a positive amount is suspect. */
export const OUTGOING_TYPE =
  /refund|payout|^(pos|atm|check|fee|srvchg|directdebit)$/;

export const SPENDING_WORD = /^(debit|purchase|expense|withdrawal)\b/;

export const CARD_CREDIT_WORD =
  /^credit\b(?! (card|transfer))|payment received|cash ?back/;
