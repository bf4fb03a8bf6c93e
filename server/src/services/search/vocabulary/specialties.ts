import type { ConceptDefinition } from './concept';

export const SPECIALTIES: ConceptDefinition[] = [
  {
    terms: 'clínico geral, clínica médica, clínica geral, medicina interna, generalista',
    aliases: 'general practitioner, gp, internist, primary care, médico geral',
    related: 'médico de família',
  },
  {
    terms: 'médico de família, medicina de família',
    aliases: 'family doctor, family medicine',
    fallback: 'clínico geral',
  },
  { terms: 'cardiologista, cardiologia, cardiológico', aliases: 'cardio, cardiologist, cardiology' },
  {
    terms: 'dermatologista, dermatologia, dermatológico',
    aliases: 'dermato, derma, dermatologist, dermatology',
  },
  {
    terms: 'ginecologista, ginecologia, ginecológico',
    aliases:
      'gineco, médico de mulher, saúde da mulher, gynecologist, gynaecologist, gynecology, gynaecology, obgyn, ob gyn',
  },
  {
    terms: 'obstetra, obstetrícia',
    aliases: 'obstetrician, obstetrics',
    related: 'pré-natal',
    fallback: 'ginecologista',
  },
  { terms: 'pré-natal, prenatal', aliases: 'antenatal', related: 'obstetra' },
  {
    terms: 'pediatra, pediatria',
    aliases:
      'médico de criança, médico de bebê, médico infantil, médico para filho, pediatrician, paediatrician, pediatrics, paediatrics, child doctor, children doctor',
    related: 'puericultura',
  },
  {
    terms: 'pediátrico, infantil',
    aliases: 'criança, bebê, filho, child, children, kid, baby, pediatric, paediatric',
  },
  {
    terms: 'ortopedista, ortopedia, ortopédico, traumatologista, traumatologia',
    aliases: 'orto, traumato, orthopedist, orthopaedist, orthopedic, orthopaedic',
  },
  {
    terms: 'oftalmologista, oftalmologia, oftalmológico',
    aliases: 'oftalmo, oculista, ophthalmologist, ophthalmology, optometrist',
  },
  {
    terms: 'otorrinolaringologista, otorrinolaringologia, otorrino',
    aliases: 'ent, otolaringologista, otolaryngologist, otolaryngology',
  },
  {
    terms: 'neurologista, neurologia, neurológico',
    aliases: 'neuro, médico de cabeça, neurologist, neurology',
  },
  {
    terms: 'neuropediatra, neuropediatria, neurologia pediátrica, neurologista infantil',
    aliases: 'pediatric neurologist',
  },
  { terms: 'neurocirurgião, neurocirurgia', aliases: 'neurosurgeon, neurosurgery' },
  { terms: 'psiquiatra, psiquiatria, psiquiátrico', aliases: 'psychiatrist, psychiatry' },
  { terms: 'endocrinologista, endocrinologia', aliases: 'endócrino, endocrinologist, endocrinology' },
  {
    terms: 'gastroenterologista, gastroenterologia',
    aliases: 'gastro, gastrologista, gastroenterologist, gastroenterology',
  },
  { terms: 'hepatologista, hepatologia', aliases: 'hepatologist', fallback: 'gastroenterologista' },
  {
    terms: 'proctologista, coloproctologista, proctologia, coloproctologia',
    aliases: 'procto, proctologist',
  },
  {
    terms: 'urologista, urologia, urológico',
    aliases: 'uro, médico de homem, saúde do homem, urologist, urology',
  },
  { terms: 'andrologista, andrologia', aliases: 'andrologist', fallback: 'urologista' },
  { terms: 'nefrologista, nefrologia', aliases: 'nefro, nephrologist, nephrology' },
  { terms: 'pneumologista, pneumologia', aliases: 'pneumo, pulmonologist, pulmonology' },
  { terms: 'reumatologista, reumatologia', aliases: 'reumato, rheumatologist, rheumatology' },
  {
    terms: 'alergista, alergologista, alergologia, imunologista, alergia e imunologia',
    aliases: 'allergist, immunologist',
  },
  {
    terms: 'angiologista, angiologia, cirurgião vascular, cirurgia vascular',
    aliases: 'médico vascular, angiologist, vascular surgeon',
  },
  {
    terms: 'geriatra, geriatria, geriátrico',
    aliases: 'idoso, terceira idade, geriatrician, geriatrics, elderly',
  },
  { terms: 'hematologista, hematologia', aliases: 'hemato, médico do sangue, hematologist, haematologist' },
  { terms: 'infectologista, infectologia', aliases: 'infecto, infectious disease' },
  { terms: 'oncologista, oncologia, cancerologista, cancerologia', aliases: 'onco, oncologist, oncology' },
  { terms: 'mastologista, mastologia', aliases: 'masto, mastologist' },
  { terms: 'nutrólogo, nutrologia, nutrológico', aliases: 'nutrologist' },
  {
    terms: 'nutricionista, nutrição, nutricional',
    aliases:
      'nutri, dieta, alimentação, reeducação alimentar, nutritionist, dietitian, dietician, nutrition, diet',
  },
  { terms: 'cirurgião geral, cirurgia geral', aliases: 'general surgeon' },
  { terms: 'cirurgião plástico, cirurgia plástica', aliases: 'plastic surgeon, plastic surgery' },
  { terms: 'cirurgião', aliases: 'cirurgiã, surgeon' },
  {
    terms: 'anestesista, anestesiologista, anestesiologia, pré-anestésica',
    aliases: 'anesthesiologist, anaesthetist',
  },
  {
    terms: 'geneticista, genética médica, aconselhamento genético',
    aliases: 'geneticist, genetic counseling',
  },
  {
    terms:
      'medicina do trabalho, médico do trabalho, exame ocupacional, exame admissional, exame demissional',
    aliases: 'occupational health',
  },
  {
    terms: 'medicina esportiva, medicina do esporte, médico do esporte',
    aliases: 'sports medicine, sports doctor',
  },
  { terms: 'fisiatra, fisiatria, medicina física', aliases: 'physiatrist' },
  {
    terms: 'hebiatra, hebiatria, medicina do adolescente',
    aliases: 'médico de adolescente',
    fallback: 'pediatra',
  },
  { terms: 'homeopata, homeopatia, homeopático', aliases: 'homeopath, homeopathy' },
  { terms: 'tricologista, tricologia', aliases: 'trichologist', fallback: 'dermatologista' },
  { terms: 'enfermagem, enfermeiro', aliases: 'nurse, nursing' },
  { terms: 'pronto atendimento, pronto socorro, plantão', aliases: 'urgent care' },
  { terms: 'domiciliar, domicílio', aliases: 'casa, home, home care' },
  {
    terms: 'risco cirúrgico, avaliação pré-operatória',
    aliases: 'preoperative assessment, surgical clearance',
    fallback: 'cardiologista',
  },
  {
    terms: 'check-up, checkup',
    aliases: 'checape, chekup, exames de rotina, bateria de exames, physical exam',
    fallback: 'clínico geral, hemograma',
  },
  {
    aliases: 'atestado, receita, renovar receita, prescription, sick note',
    related: 'atestado, receita, clínico geral',
  },
];
