import { joinExactPatterns, joinPatterns } from './joinPatterns';

// Patterns match the output of `toKeywords`. A list is in order of preference.
// They are hints: a column also needs cells of the right kind to get a role.

export const DATE_HEADER = joinPatterns(
  /date|datum|\bdat[ao]\b|fecha|tarih|tanggal|paiva|buchungstag|\b(day|dag|when)\b/,
  /created|posted|timestamp|дата|日付|日期|日$|일자|일시/,
);

export const PRIMARY_DATE_HEADERS = [
  /completed|finished/,
  /^(date|datum|dat[ao]|fecha)$|trans(action)? ?date/,
  /booking|buchung|created|operation|operacion/,
];

export const SECONDARY_DATE_HEADER = joinPatterns(
  /valu|valeur|valor|walut|wertstellung|rente|post|settle|clear|start/,
  /\bdue|available|refund|dispute|updated|statement|expir|payout|transfer/,
);

export const GROSS_HEADER = /gross|brut/;
/** Includes tax and tips, which a till's gross sales do not. */
export const COLLECTED_HEADER = /^total collected/;
export const NET_HEADER = /\bnet(t?o)?\b/;
export const CONVERTED_HEADER = /^converted/;

export const AMOUNT_HEADER = joinPatterns(
  /amount|\bamt\b|betrag|umsatz|bedrag|montant|import[eo]|monto|valor|\bvalue\b/,
  /belopp|belo[bp]|maara|kwota|castka|objem|osszeg|tutar|\bsum(m?a)?\b|jumlah/,
  /сумма|сума|ποσο|金額|金额|入出金|금액/,
);

export const TOTAL_HEADER = /total|price/;

/** A figure before conversion to the account's currency. */
export const FOREIGN_HEADER =
  /origin|foreign|local|fremd|ursprung|puvodni|oorspr|exchange|presentment|transfer/;

/** A number that is not what the account moved by. */
export const OTHER_NUMBER_HEADER = joinPatterns(
  /\b(id|no|nr|num|ref|rate|qty|code|zip|year|month|row)\b|^(che(ck|que)|card|account)$/,
  /number|nummer|numero|referen|quantity|phone|kurs|koers|番号/,
  /^(sales |total )?(tax|vat|gst|shipping|insurance|discount|tip)/,
);

export const MONEY_OUT_HEADER = joinPatterns(
  /deb[ie]t(?! ?[ck]ar|or)|withdraw|\bout\b|outflow|outgoing|(paid|money)out|spen[dt]|expens|\bdr\b/,
  /^(charge|cost|purchase)s?\b|\bsoll\b|ausgab|ausgang|belastung|\b(af|uit|ut|ud)\b|uttag/,
  /depense|cargo|\bdebe\b|gasto|retiro|uscit|saida|obciazeni|wydat|vydaj|borc/,
  /расход|списан|дебет|出金|支払金額|引出|支出|출금/,
);

export const MONEY_IN_HEADER = joinPatterns(
  /[ck]redit(?! ?[ck]ar|or| limit)|deposit|^in\b|\bin$|(paid|money) ?in\b|inflow|incom|received|receipts/,
  /^(sales|takings|revenue)$|haben|einnahm|eingang|gutschrift|\b(bij|inn|ind)\b|insattning/,
  /recette|abono|haber|ingreso|entrat|entrada|uznani|wplyw|prijem|alacak/,
  /приход|зачислен|кредит|入出?金|預り|預入|收入|存入|입금/,
);

/** Money out beside a column of receipts, but money in beside one of charges. */
export const PAYMENTS_HEADER = /^(payments?|paid)\b/;

export const BALANCE_HEADER = joinPatterns(
  /balance|\bbal\b|saldo|solde|kontostand|guthaben|zustatek|egyenleg|bakiye|running total/,
  /available credit|остаток|баланс|残高|余额|餘額|잔액/,
);

export const FEE_HEADER = joinPatterns(
  /\bfees?\b|gebuhr|entgelt|frais|comm?iss?ion|tarif|avgift|gebyr|poplatek|prowizja/,
  /комиссия|手数料/,
);

export const REFUNDED_HEADER = /amount refunded|refunded amount/;

export const CURRENCY_HEADER = joinPatterns(
  /currency|\b(ccy|curr?|munt|mena|monn)\b|wae?hrung|devi[sz]|divisa|moneda|moeda/,
  /[vw]aluta|валюта|通貨|币种/,
);

export const DIRECTION_HEADER = joinPatterns(
  /^(d ?[ck]|c ?d|s ?h|dr ?cr|cr ?dr|af bij|in (or )?out|sign|sens)$/,
  /direction|indicator|balance impact|debit.*credit|credit.*debit|soll.*haben/,
  /income.*expense/,
);

/** In such a column, `credit` and `debit` are kinds of card. */
export const PAYMENT_METHOD_HEADER =
  /card|funding|method|mode|tender|account|paid (by|with)|^payment( type)?$/;

export const TYPE_HEADERS = [
  /^(transaction ?)?type$|^reporting category$/,
  /\b(typ|type|tipo|kind)\b|transaktionstyp|umsatz(art|typ)|mutatiesoort|^transaction$/,
];

export const STATUS_HEADERS = [
  /^((transaction|payment) )?(status|state|statut|etat|estado|stato|статус)$/,
];

export const BANK_ID_HEADERS = [
  /^(transaction|txn|unique|record) ?id$|^(id|fitid|transaktionscode)$/,
  /^id (de )?transa|de transaction$|^(transaction|reference) (number|no)$/,
  /^balance transaction id$|^bank reference$/,
];

export const ACCOUNT_HEADERS = [
  /^account ?(number|no|id)$|^(auftragskonto|rekening|iban bban|cislo uctu)$/,
  /^(source )?account( name)?$/,
];

export const CATEGORY_HEADERS = [/^[ck]ategor\w+$|^категория$/, /\b[ck]ategor/];

export const PAYER_HEADER = joinExactPatterns(
  /(payer|sender|debtor|source) name|payer|sender|zahlungspflichtige( ?r)?/,
  /auftraggeber|nadawca|avsandare/,
);

export const PAYEE_HEADERS = [
  joinPatterns(
    /payee|merchant|counter ?party|beneficia|recipient|vendor|supplier|partner/,
    /empfanger|begue?nstigter|tegenpartij|handelaar|odbiorca|mottagare|saaja/,
    /nazev protiuctu|контрагент|получатель|店名|交易对方/,
  ),
  /^(name|naam|nom|nombre|nome|navn|namn|contact|who|paid to)$|^naam omschrijving$/,
  /^(customer|client)( name| description)?$/,
];

/** A detail of the counterparty other than its name. */
export const PARTY_DETAIL_HEADER = joinPatterns(
  /\b(id|iban|bic|code|city|state|zip|country|type|number|message|note)\b/,
  /account|konto|rekening|add?res|location|categor|referen/,
);

export const DESCRIPTION_HEADERS = [
  joinPatterns(
    /descri|^desc$|narrati|particulars|beschreibung|verwendungszweck|omschrijving/,
    /libelle|concepto|causale|historico|beskriv|^(text|tekst)$|\b(p?opis|tytul)|aciklama/,
    /описание|назначение|内容|摘要|적요/,
  ),
  /detail|buchungstext|^item( title)?$|subject|purpose|reason/,
  joinPatterns(
    /memo|\bnot[ea]s?\b|comment|remark|^message|^(payment )?reference$|^invoice( number)?$/,
    /mededeling|^vwz|zprava|poznamka|kozlemeny|メモ|備考|备注/,
  ),
];

export const CARD_HEADER =
  /^card ?(no|number|member|holder|used)\b|credit card|kredi?e?tka+rt/;

export const CARD_TITLE = /credit card|kreditkarte|^(card|karte)\b/;
