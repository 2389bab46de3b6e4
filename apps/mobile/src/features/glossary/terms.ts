import type { en } from '@/i18n/en';

export interface GlossaryTerm {
  /** The key of the term's definition. */
  id: keyof typeof en.glossary.definitions;
  name: string;
  /** In lower case without accents. They match in any case, with any accents and with a plural "s". */
  spellings?: string[];
  /** They match only as written, because another spelling is a common word: "ANDA" and "anda". */
  exactSpellings?: string[];
}

/** In alphabetical order. A term with no spellings is listed but never marked in a text. */
export const glossaryTerms: GlossaryTerm[] = [
  { id: 'abitab', name: 'Abitab, Redpagos', spellings: ['abitab', 'redpagos', 'red pagos'] },
  { id: 'aguinaldo', name: 'Aguinaldo', spellings: ['aguinaldo'] },
  { id: 'almacen', name: 'Almacén', spellings: ['almacen', 'almacenes'] },
  { id: 'anda', name: 'ANDA', exactSpellings: ['ANDA'] },
  { id: 'anep', name: 'ANEP', spellings: ['anep'] },
  { id: 'antecedentes', name: 'Antecedentes', spellings: ['antecedentes'] },
  { id: 'antel', name: 'Antel', spellings: ['antel'] },
  { id: 'apostilla', name: 'Apostilla', spellings: ['apostilla', 'apostille'] },
  { id: 'asse', name: 'ASSE', spellings: ['asse'] },
  { id: 'balneario', name: 'Balneario', spellings: ['balneario'] },
  { id: 'barbacoa', name: 'Barbacoa', spellings: ['barbacoa'] },
  { id: 'boleto', name: 'Boleto', spellings: ['boleto'] },
  { id: 'bps', name: 'BPS', spellings: ['bps'] },
  { id: 'brou', name: 'BROU', spellings: ['brou', 'banco republica'] },
  { id: 'caif', name: 'CAIF', spellings: ['caif'] },
  { id: 'cajaDeAhorro', name: 'Caja de ahorro', spellings: ['caja de ahorro', 'cajas de ahorro'] },
  { id: 'calefon', name: 'Calefón', spellings: ['calefon', 'calefones'] },
  { id: 'cambio', name: 'Cambio', spellings: ['casa de cambio', 'casas de cambio'] },
  { id: 'carneDeSalud', name: 'Carné de salud', spellings: ['carne de salud', 'carnet de salud'] },
  { id: 'cedula', name: 'Cédula', spellings: ['cedula', 'cedula de identidad'] },
  {
    id: 'clearing',
    name: 'Clearing',
    spellings: ['clearing de informes'],
    exactSpellings: ['Clearing'],
  },
  { id: 'cochera', name: 'Cochera', spellings: ['cochera'] },
  { id: 'colegio', name: 'Colegio', spellings: ['colegio'] },
  { id: 'constancia', name: 'Constancia', spellings: ['constancia', 'constancia de domicilio'] },
  { id: 'dgi', name: 'DGI', spellings: ['dgi'] },
  { id: 'dnic', name: 'DNIC', spellings: ['dnic'] },
  { id: 'dnm', name: 'DNM', spellings: ['dnm'] },
  { id: 'escribano', name: 'Escribano', spellings: ['escribano', 'escribana'] },
  { id: 'feria', name: 'Feria', spellings: ['feria'] },
  { id: 'flete', name: 'Flete', spellings: ['flete'] },
  { id: 'fonasa', name: 'FONASA', spellings: ['fonasa'] },
  { id: 'garantia', name: 'Garantía', spellings: ['garantia'] },
  { id: 'garrafa', name: 'Garrafa', spellings: ['garrafa'] },
  { id: 'gastosComunes', name: 'Gastos comunes', spellings: ['gastos comunes'] },
  { id: 'giro', name: 'Giro' },
  { id: 'inmobiliaria', name: 'Inmobiliaria', spellings: ['inmobiliaria'] },
  { id: 'intendencia', name: 'Intendencia', spellings: ['intendencia'] },
  { id: 'iva', name: 'IVA', exactSpellings: ['IVA'] },
  { id: 'jubilacion', name: 'Jubilación', spellings: ['jubilacion', 'jubilaciones'] },
  { id: 'libreta', name: 'Libreta', spellings: ['libreta', 'libreta de conducir'] },
  { id: 'licencia', name: 'Licencia' },
  { id: 'liceo', name: 'Liceo', spellings: ['liceo'] },
  { id: 'liquido', name: 'Líquido', spellings: ['sueldo liquido', 'salario liquido'] },
  { id: 'monoambiente', name: 'Monoambiente', spellings: ['monoambiente'] },
  { id: 'mutualista', name: 'Mutualista', spellings: ['mutualista'] },
  { id: 'nominal', name: 'Nominal', spellings: ['sueldo nominal', 'salario nominal'] },
  { id: 'omnibus', name: 'Ómnibus', spellings: ['omnibus'] },
  { id: 'ose', name: 'OSE', exactSpellings: ['OSE'] },
  { id: 'padron', name: 'Padrón', spellings: ['padron'] },
  {
    id: 'partida',
    name: 'Partida',
    spellings: ['partida de nacimiento', 'partidas de nacimiento', 'partida de matrimonio'],
  },
  { id: 'patente', name: 'Patente', spellings: ['patente'] },
  {
    id: 'pension',
    name: 'Pensión',
    spellings: ['pensiones'],
    exactSpellings: ['pensión', 'Pensión'],
  },
  { id: 'rambla', name: 'Rambla', exactSpellings: ['rambla'] },
  { id: 'revalida', name: 'Reválida', spellings: ['revalida'] },
  { id: 'rut', name: 'RUT', exactSpellings: ['RUT'] },
  { id: 'sanatorio', name: 'Sanatorio', spellings: ['sanatorio'] },
  { id: 'sena', name: 'Seña', exactSpellings: ['seña', 'Seña'] },
  { id: 'stm', name: 'STM', spellings: ['stm'] },
  {
    id: 'traductorPublico',
    name: 'Traductor público',
    spellings: ['traductor publico', 'traductora publica'],
  },
  { id: 'tramite', name: 'Trámite', spellings: ['tramite'] },
  { id: 'tunica', name: 'Túnica', spellings: ['tunica'] },
  {
    id: 'indexedUnits',
    name: 'UI, UR',
    spellings: [
      'unidad indexada',
      'unidades indexadas',
      'unidad reajustable',
      'unidades reajustables',
    ],
    exactSpellings: ['UI', 'UR'],
  },
  { id: 'ute', name: 'UTE', exactSpellings: ['UTE'] },
  { id: 'vacunatorio', name: 'Vacunatorio', spellings: ['vacunatorio'] },
];
