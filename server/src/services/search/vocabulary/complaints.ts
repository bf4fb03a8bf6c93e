import type { ConceptDefinition } from './concept';

export const COMPLAINTS: ConceptDefinition[] = [
  { aliases: 'dor de cabeça, enxaqueca, cefaleia, headache, migraine', related: 'neurologista' },
  { aliases: 'convulsão, epilepsia, seizure, epilepsy', related: 'neurologista, eletroencefalograma' },
  {
    aliases:
      'memória, esquecimento, perda de memória, alzheimer, demência, parkinson, tremor, memory loss, dementia',
    related: 'neurologista, geriatra, neuropsicológica',
  },
  { aliases: 'avc, derrame, stroke', related: 'neurologista' },
  {
    aliases: 'formigamento, dormência, neuropatia, numbness, tingling',
    related: 'neurologista, eletroneuromiografia',
  },
  {
    aliases: 'tontura, vertigem, labirintite, labirinto, dizziness, vertigo',
    related: 'otorrino, otoneurológico, vectoeletronistagmografia, testes vestibulares',
  },
  {
    aliases: 'pressão alta, hipertensão, pressão arterial, high blood pressure, blood pressure, hypertension',
    related: 'cardiologista, monitorização da pressão arterial',
  },
  { aliases: 'dor no peito, infarto, angina, sopro, chest pain', related: 'cardiologista' },
  {
    aliases: 'palpitação, arritmia, taquicardia, coração acelerado, batimento, palpitation, arrhythmia',
    related: 'cardiologista, holter, eletrocardiograma',
  },
  { aliases: 'desmaio, síncope, fainting', related: 'cardiologista, neurologista, tilt teste' },
  {
    aliases:
      'falta de ar, asma, bronquite, tosse, chiado, dpoc, enfisema, asthma, cough, shortness of breath',
    related: 'pneumologista, espirometria',
  },
  { aliases: 'parar de fumar, tabagismo, quit smoking', related: 'tabagismo, pneumologista' },
  {
    aliases: 'gripe, resfriado, febre, virose, mal-estar, cansaço, fraqueza, flu, cold, fever, fatigue',
    related: 'clínico geral, pronto atendimento, influenza',
  },
  {
    aliases: 'dor de garganta, garganta inflamada, amigdalite, rouquidão, sore throat, hoarseness',
    related: 'otorrino',
  },
  { aliases: 'dor de ouvido, otite, zumbido, earache, tinnitus', related: 'otorrino' },
  {
    aliases: 'sinusite, rinite, nariz entupido, sinusitis, rhinitis, blocked nose',
    related: 'otorrino, sinusectomia',
  },
  {
    aliases: 'ronco, apneia, apneia do sono, snoring, sleep apnea',
    related: 'polissonografia, medicina do sono, otorrino',
  },
  { aliases: 'insônia, dormir, insomnia', related: 'medicina do sono, psiquiatra, neurologista' },
  { aliases: 'surdez, perda auditiva, surdo, hearing loss, deafness', related: 'otorrino, audiometria' },
  {
    aliases:
      'azia, refluxo, gastrite, queimação, dor de estômago, má digestão, enjoo, heartburn, reflux, stomach ache',
    related: 'gastroenterologista, endoscopia digestiva, ph-metria',
  },
  {
    aliases:
      'dor de barriga, diarreia, prisão de ventre, intestino preso, constipação, diarrhea, constipation',
    related: 'gastroenterologista, proctologista',
  },
  {
    aliases:
      'dor nas costas, dor na coluna, dor lombar, lombalgia, ciático, torcicolo, dor no pescoço, back pain, neck pain, sciatica',
    related: 'ortopedista',
    fallback: 'fisioterapia',
  },
  {
    aliases:
      'dor no joelho, dor no ombro, dor no quadril, dor no pé, dor no braço, dor na perna, dor na mão, entorse, torção, knee pain, shoulder pain, sprain',
    related: 'ortopedista',
    fallback: 'fisioterapia',
  },
  {
    aliases: 'tendinite, bursite, artrose, escoliose, esporão, tendinitis, osteoarthritis, scoliosis',
    related: 'ortopedista',
  },
  { terms: 'fratura', aliases: 'osso quebrado, quebrado, fracture, broken bone', related: 'ortopedista' },
  {
    aliases: 'reumatismo, artrite, fibromialgia, lúpus, dor nas juntas, arthritis, fibromyalgia, joint pain',
    related: 'reumatologista, fator reumatoide, fator antinúcleo',
  },
  { aliases: 'gota, gout', related: 'reumatologista, ácido úrico' },
  { aliases: 'osteoporose, osteopenia, osteoporosis', related: 'densitometria, reumatologista' },
  {
    aliases: 'diabetes, diabético, pré-diabetes, diabetic',
    related: 'endocrinologista, glicemia, hemoglobina glicada, curva glicêmica',
    unrelated: 'glicose fosfato, gasometria, insípido',
  },
  {
    aliases: 'hipotireoidismo, hipertireoidismo, hashimoto, hypothyroidism, hyperthyroidism',
    related: 'endocrinologista, tsh, t4 livre',
  },
  {
    aliases: 'emagrecer, emagrecimento, perder peso, sobrepeso, obesidade, weight loss, lose weight, obesity',
    related: 'nutricionista, endocrinologista, nutrólogo',
  },
  {
    aliases:
      'ansiedade, depressão, pânico, tristeza, burnout, estresse, saúde mental, anxiety, depression, stress, mental health',
    related: 'psicólogo, psiquiatra',
  },
  {
    aliases: 'tdah, autismo, déficit de atenção, hiperatividade, adhd, autism',
    related: 'neuropediatra, neuropsicológica, psiquiatra',
  },
  { aliases: 'alcoolismo, dependência química, vício, addiction', related: 'psiquiatra, psicólogo' },
  { aliases: 'acne, espinha, cravo, pimple', related: 'dermatologista, limpeza de pele' },
  {
    aliases:
      'mancha, mancha na pele, melasma, coceira, dermatite, psoríase, vitiligo, eczema, rash, itching, psoriasis',
    related: 'dermatologista',
  },
  { aliases: 'micose, frieira, fungo na unha, ringworm', related: 'dermatologista, micológico' },
  {
    aliases: 'queda de cabelo, calvície, caspa, alopecia, hair loss, baldness',
    related: 'dermatologista, tricologista, transplante capilar',
  },
  {
    terms: 'alergia, alérgico',
    aliases: 'urticária, allergy, allergies',
    related: 'alergista, teste de contato, ige',
  },
  {
    aliases: 'miopia, astigmatismo, hipermetropia, myopia, astigmatism',
    related: 'oftalmologista, cirurgia refrativa',
  },
  {
    aliases:
      'óculos, grau dos óculos, vista cansada, visão embaçada, conjuntivite, terçol, glasses, blurred vision',
    related: 'oftalmologista',
  },
  {
    aliases: 'exame de vista, exame de visão, eye exam, eye test',
    related: 'oftalmologista, acuidade visual, refração',
  },
  {
    terms: 'glaucoma',
    related: 'oftalmologista, tonometria, campimetria, antiglaucomatosa, trabeculectomia',
  },
  {
    aliases:
      'menstruação, cólica menstrual, menopausa, corrimento, candidíase, anticoncepcional, ovário policístico, menopause, period pain, birth control',
    related: 'ginecologista',
  },
  { terms: 'endometriose', aliases: 'endometriosis', related: 'ginecologista' },
  {
    aliases: 'infertilidade, fertilidade, engravidar, infertility, fertility',
    related: 'reprodução humana, espermograma, histerossalpingografia, antimülleriano, ginecologista',
  },
  {
    aliases: 'infecção urinária, infecção de urina, cistite, ardência ao urinar, uti, urinary infection',
    related: 'urocultura, urina tipo 1, urologista',
  },
  {
    aliases: 'impotência, disfunção erétil, ejaculação precoce, erectile dysfunction',
    related: 'urologista, andrologista',
  },
  {
    terms: 'incontinência urinária',
    aliases: 'perda de urina, incontinence',
    related: 'urologista, urodinâmica, fisioterapia pélvica',
  },
  {
    aliases: 'dst, ist, doença venérea, doença sexualmente transmissível, std, sti',
    related: 'hiv, sífilis, hbsag, clamídia, infectologista',
  },
  { aliases: 'anemia, anaemia', related: 'hemograma, ferritina, ferro sérico, hematologista' },
  {
    aliases: 'trombose, circulação, má circulação, perna inchada, thrombosis, circulation',
    related: 'angiologista, doppler venoso, dímero d',
  },
  { terms: 'câncer', aliases: 'tumor maligno', related: 'oncologista' },
];
