export const THORACIC_SURGERY_TYPES = {
  'simpatectomia-toracica': 'Simpatectomia torácica',
  'lobectomia-pulmonar': 'Lobectomia pulmonar',
  'segmentectomia-pulmonar': 'Segmentectomia pulmonar',
  pneumonectomia: 'Pneumonectomia',
  bulectomia: 'Bulectomia',
  'decorticacao-pulmonar': 'Decorticação pulmonar',
  pleurodese: 'Pleurodese',
  timectomia: 'Timectomia',
  mediastinoscopia: 'Mediastinoscopia',
  traqueoplastia: 'Traqueoplastia',
  'correcao-pectus-excavatum': 'Correção de pectus excavatum',
  'plicatura-diafragma': 'Plicatura do diafragma',
};
