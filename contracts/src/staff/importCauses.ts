import type { Language } from '../fields';

// The console, the command line and the file of refused rows all print these texts, so they are not in
// the console's locale files. `{value}` is the parameter of the cause.
type CauseTexts = readonly [portuguese: string, english: string];

const ROW_CAUSES = {
  required: ['Está em branco.', 'Is blank.'],
  invalid: ['“{value}” não é um valor válido.', '“{value}” is not a valid value.'],
  too_long: ['O texto é longo demais.', 'The text is too long.'],
  too_small: ['{value} está abaixo do mínimo.', '{value} is below the minimum.'],
  too_big: ['{value} está acima do máximo.', '{value} is above the maximum.'],
  invalid_characters: ['O texto tem caracteres de controle.', 'The text has control characters.'],
  garbled_text: [
    'Os acentos de “{value}” estão corrompidos. Corrija-os e salve como XLSX ou CSV UTF-8.',
    'The accents in “{value}” are garbled. Fix them and save as XLSX or CSV UTF-8.',
  ],
  formula_error: ['A célula contém um erro de fórmula.', 'The cell holds a formula error.'],
  unexpected_date: [
    'A planilha transformou o valor em data. Formate a coluna como texto e digite-o de novo.',
    'The spreadsheet turned the value into a date. Format the column as text and type it again.',
  ],
  scientific_notation: [
    '{value} perdeu dígitos na notação científica. Formate a coluna como texto e digite-o de novo.',
    '{value} lost digits to scientific notation. Format the column as text and type it again.',
  ],
  invalid_cpf: ['“{value}” não é um CPF válido.', '“{value}” is not a valid CPF.'],
  invalid_email: ['“{value}” não é um e-mail válido.', '“{value}” is not a valid e-mail address.'],
  invalid_phone: ['“{value}” não é um telefone com DDD.', '“{value}” is not a phone number with area code.'],
  invalid_boolean: ['Escreva sim ou não no lugar de “{value}”.', 'Write yes or no in place of “{value}”.'],
  invalid_category: [
    '“{value}” não é uma categoria. Use consulta, laboratório, imagem, procedimento, cirurgia, telemedicina ou bem-estar.',
    '“{value}” is not a category. Use consultation, lab, imaging, procedure, surgery, telemedicine or wellness.',
  ],
  invalid_state: ['“{value}” não é um estado do Brasil.', '“{value}” is not a Brazilian state.'],
  invalid_city: ['“{value}” não é um município desse estado.', '“{value}” is not a city of that state.'],
  invalid_time_zone: [
    '“{value}” não é um fuso do Brasil, como America/Manaus.',
    '“{value}” is not a Brazilian time zone, such as America/Manaus.',
  ],
  invalid_coordinate: [
    '“{value}” não é uma coordenada no Brasil, como -23,5646. Confira o sinal e a vírgula.',
    '“{value}” is not a coordinate in Brazil, such as -23.5646. Check the sign and the decimal mark.',
  ],
  invalid_number: ['“{value}” não é um número.', '“{value}” is not a number.'],
  ambiguous_number: [
    '{value} pode ser lido como milhar ou como decimal. Escreva com centavos, como 1.234,00.',
    '{value} is ambiguous: thousands or decimals. Write it with cents, as in 1.234,00.',
  ],
  fractional_cents: ['{value} tem mais de duas casas decimais.', '{value} has more than two decimal places.'],
  not_integer: ['{value} não é um número inteiro.', '{value} is not a whole number.'],
  invalid_date: ['“{value}” não é uma data como 31/03/2030.', '“{value}” is not a date such as 31/03/2030.'],
  month_first_date: [
    '{value} tem o mês antes do dia. Use dia/mês/ano.',
    '{value} has the month before the day. Use day/month/year.',
  ],
  ambiguous_date: [
    '{value} é ambígua, pois outras datas do arquivo têm o mês antes do dia. Use dia/mês/ano em todas.',
    '{value} is ambiguous, because other dates in the file have the month first. Use day/month/year throughout.',
  ],
  invalid_time: ['“{value}” não é uma hora como 09:30.', '“{value}” is not a time such as 09:30.'],
  clock_change: [
    'Essa hora não existe, ou ocorre duas vezes, no fuso {value}.',
    'That time does not exist, or occurs twice, in {value}.',
  ],
  unclosed_quote: ['Há aspas sem fechar ou fora do lugar.', 'A quotation mark is unclosed or misplaced.'],
  shifted_columns: [
    'A linha tem mais colunas que o cabeçalho. Ponha entre aspas os valores que contêm o separador.',
    'The row has more columns than the header. Put quotation marks around values that contain the separator.',
  ],
  conflicting_columns: [
    'A coluna aparece mais de uma vez, com valores diferentes.',
    'The column appears more than once, with different values.',
  ],
  conflicting_rows: [
    'As linhas {value} trazem o mesmo registro com valores diferentes.',
    'Lines {value} are duplicates with different values.',
  ],
  conflicting_provider: [
    'As linhas {value} trazem valores diferentes para o mesmo prestador.',
    'Lines {value} give the same provider different values.',
  ],
  ambiguous_provider: [
    'Há mais de um prestador com esse nome e endereço. Preencha codigo_prestador.',
    'More than one provider has that name and address. Fill in codigo_prestador.',
  ],
  offer_has_bookings: [
    'A oferta tem agendamentos em aberto em {value} e não pode mudar de prestador. Para corrigir o nome ou o endereço, edite o prestador.',
    'The offer has open bookings at {value} and cannot move to another provider. To correct a name or address, edit the provider.',
  ],
  unknown_offer: ['Nenhuma oferta tem o código “{value}”.', 'No offer has the code “{value}”.'],
  walk_in_offer: [
    'A oferta “{value}” é sem horário marcado.',
    'Offer “{value}” is walk-in and has no slots.',
  ],
  past_slot: ['O horário {value} já passou.', '{value} is in the past.'],
  cancelled_slot: [
    'O horário {value} foi cancelado na agenda.',
    'The slot at {value} was cancelled in the agenda.',
  ],
  closed_day: ['O prestador marcou {value} como dia fechado.', 'The provider is closed on {value}.'],
  capacity_below_booked: [
    'É menor que o número de vagas já agendadas ou reservadas: {value}.',
    'Is lower than the number of seats already booked or held: {value}.',
  ],
} as const satisfies Record<string, CauseTexts>;

const FILE_CAUSES = {
  file_too_large: [
    'O arquivo passa de {value} MB. Divida-o.',
    'The file is larger than {value} MB. Split it.',
  ],
  too_many_rows: [
    'O arquivo passa de {value} linhas. Divida-o.',
    'The file has more than {value} rows. Split it.',
  ],
  line_too_long: ['O arquivo tem uma linha de mais de 1 MB.', 'The file has a line longer than 1 MB.'],
  too_many_quote_errors: [
    'Mais de mil linhas têm aspas sem fechar ou fora do lugar, como a linha {value}.',
    'Over a thousand lines have unclosed or misplaced quotation marks, such as line {value}.',
  ],
  workbook_too_large: [
    'A planilha é grande demais depois de descompactada. Salve-a como CSV.',
    'The workbook is too large once unpacked. Save it as CSV.',
  ],
  unsupported_format: ['O arquivo não é CSV nem XLSX.', 'The file is neither CSV nor XLSX.'],
  legacy_workbook: [
    'O arquivo é um .xls antigo ou tem senha. Salve-o como XLSX ou CSV, sem senha.',
    'The file is an old .xls or has a password. Save it as XLSX or CSV, without a password.',
  ],
  corrupt_workbook: [
    'O arquivo está danificado ou não é XLSX. Salve-o de novo como XLSX ou CSV.',
    'The file is damaged or is not XLSX. Save it again as XLSX or CSV.',
  ],
  several_sheets: [
    'Mais de uma aba tem as colunas esperadas: {value}. Deixe só uma no arquivo.',
    'More than one sheet has the expected columns: {value}. Keep only one in the file.',
  ],
  missing_columns: [
    'Faltam colunas obrigatórias no cabeçalho: {value}.',
    'The header lacks required columns: {value}.',
  ],
  no_rows: ['O arquivo não tem linhas de dados.', 'The file has no data rows.'],
} as const satisfies Record<string, CauseTexts>;

const CAUSES = { ...ROW_CAUSES, ...FILE_CAUSES };

/** Why one row was refused. */
export type RowCause = keyof typeof ROW_CAUSES;
/** Why a whole file was refused. */
export type FileCause = keyof typeof FILE_CAUSES;
export const ROW_CAUSE_CODES = Object.keys(ROW_CAUSES) as RowCause[];

export function describeCause(cause: RowCause | FileCause, value: string | null, language: Language): string {
  const [portuguese, english] = CAUSES[cause];
  // A replacer function keeps `$` in the value literal.
  return (language === 'en' ? english : portuguese).replace('{value}', () => value ?? '');
}
