function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

/** Words that carry no meaning in a search. They are removed from queries and from service names. */
export const STOP_WORDS = splitWords(`
  a o as os um uma uns umas de da do das dos em na no nas nos num numa ao aos e ou com sem por para pra pro
  pros pras pela pelas que se eu me mim meu minha meus minhas seu sua esse essa este esta isso aquele aquela
  quero queria gostaria preciso precisa precisando procuro procurando busco marcar marcacao agendar
  agendamento fazer faz faco realizar passar ir ver saber checar verificar conferir medir olhar estou to tou
  tenho tem ter ta sinto sentindo cuida cuidar trata pediu pedido mandou onde qual quais quanto custa como
  preco precos valor valores barato barata baratos popular desconto perto proximo proxima aqui hoje amanha
  agora urgente favor oi ola obrigado obrigada muito muita mais
  i im an the of for my to in on at and or with without is am have has need want would like looking book
  schedule get find see near nearby cheap price cost how much please today tomorrow
`);

/** After one of these, a single letter names a variant ("vitamina A") and is not a stop word. */
export const LETTERED_NOUNS = splitWords(`
  vitamina vitaminas vitamin vit hepatite hepatitis imunoglobulina apolipoproteina lipoproteina troponina
  influenza grupo
`);

/** In a service name, these start a qualifier: a method, an addition or a purpose. */
export const QUALIFIER_MARKERS = splitWords(`
  com sem por para inclui incluindo exceto apos sob guiada guiado orientada orientado durante quando with
`);

/** Words that say nothing about which service is meant. A query never requires them. */
export const GENERIC_WORDS = splitWords(`
  dosagem pesquisa determinacao analise teste prova tratamento tratar sessao atendimento avaliacao avaliar
  servico procedimento nivel taxa regiao problema doenca alto baixo rotina simples comum normal geral
  presencial ambulatorial adulto particular
  test testing treatment session level service procedure problem routine general screening check
`);

/** Members often misremember these, so one that is not in the provider's name is ignored. */
export const PROVIDER_TYPE_WORDS = splitWords(
  'clinica clinic hospital centro instituto consultorio unidade bairro',
);

/** Words that select a variant. A query prefers services that match them, and does not require them. */
export const MODIFIER_WORDS = splitWords(`
  total completo inteiro unilateral bilateral direito esquerdo dois duas ambos contraste sedacao anestesia
  individual jejum digital laser video infantil crianca bebe filho mae pai esposa marido feminino masculino
  tirar retirar retirada remover remocao colocar colocacao dor
  complete full whole left right both contrast sedation fasting child kid baby removal remove pain
`);
