import { SAVORY_FLAVORS } from './commonWords.js';

const CANNED_BRANDS = `Quero, Fugini, Predilecta, Heinz, Olé, Oderich, Knorr, Stella d'Oro, Bonare, Hemmer,
  Ekma, Tambaú, Cepêra, Arisco`;

export const CONDIMENT_FAMILIES = [
  {
    aisle: 'pantry',
    types: [
      {
        name: 'Molho',
        subtypes: `Molho de Pimenta, Molho Inglês, Molho Shoyu|Molho de Soja, Shoyu, Molho de Alho,
          Molho Barbecue, Barbecue, Molho Branco, Molho para Salada, Molho Madeira, Molho Pesto, Molho Tarê,
          Molho de Queijo, Molho de Mostarda, Molho Agridoce, Molho Teriyaki`,
      },
      {
        name: 'Molho de Tomate',
        parents: 'Molho',
        brands: `Pomarola, Tarantella, Salsaretti, Fugini, Quero, Predilecta, Olé, Stella d'Oro`,
      },
      { name: 'Extrato de Tomate', synonyms: 'Extrato, Massa de Tomate', brands: 'Elefante' },
      { name: 'Maionese', brands: `Hellmann's` },
      { name: 'Ketchup', synonyms: 'Catchup' },
      'Mostarda, Passata, Polpa de Tomate, Tomate Pelado, Tomate Seco, Extrato de Soja, Extrato de Própolis',
    ],
    variants: `Tomate, Manjericão, Bolonhesa, Refogado, Pronto, Pizza, Picante, Pimenta, Parmegiana, Picles,
      Teriyaki, Só`,
    brands: `${CANNED_BRANDS}, Sakura, Kenko, Palmeiron, Liza, Soya, Suavit, Campo Belo, Julieta`,
  },
  {
    aisle: 'pantry',
    types: [
      { name: 'Milho Verde', synonyms: 'Milho' },
      { name: 'Cogumelo', subtypes: 'Champignon' },
      'Ervilha, Azeitona, Palmito, Seleta, Alcaparra, Picles, Pepino em Conserva, Milho para Canjica',
    ],
    variants:
      'Verde, Preto/a, Fatiado/a, sem Caroço, com Caroço, Recheado/a, Inteiro/a, Picado/a, Pupunha, Açaí',
    neutralWords: 'Conserva',
    brands: `${CANNED_BRANDS}, Vale Fértil, La Violetera, Campo Belo, Diza, Tio Paco, Rivoli`,
  },
  {
    aisle: 'pantry',
    types: ['Atum, Sardinha, Patê'],
    variants: 'Óleo, Sólido, Ralado/a, Natural, Tomate, Molho, Azeite, Pedaços, Atum, Pimenta',
    brands: 'Coqueiro, Gomes da Costa, Robinson Crusoe|Robinson|Crusoe, Pescador, Báltico',
  },
  {
    aisle: 'pantry',
    types: [{ name: 'Vinagre', synonyms: 'Aceto' }],
    variants: 'Álcool, Maçã, Vinho, Tinto, Balsâmico, Arroz, Colorido, Limão',
    brands: 'Castelo, Belmont, Minhoto, Toscano, Fortaleza, Vitália, Neval, Rosina',
  },
  {
    aisle: 'pantry',
    types: [{ name: 'Sal', brands: 'Cisne, Lebre, Norsal' }, 'Sal Amoníaco'],
    variants: 'Refinado, Grosso, Marinho, Rosa, Himalaia, Parrilla, Moedor',
    neutralWords: 'Iodado',
  },
  {
    aisle: 'pantry',
    types: [
      {
        name: 'Tempero',
        synonyms: 'Condimento, Especiaria',
        subtypes: `Orégano, Canela, Cominho, Colorau|Colorífico, Páprica, Açafrão|Cúrcuma, Louro, Cravo,
          Chimichurri, Curry, Noz-Moscada, Pimenta do Reino, Pimenta Calabresa, Erva-Doce, Alho Triturado,
          Alho Frito, Alho Picado, Alho em Pó, Alho em Pasta, Alho Granulado, Alho Desidratado,
          Cebola em Pó, Cebola Desidratada, Cebola Crispy`,
        brands: 'Sazón, Sabor Ami',
      },
      { name: 'Caldo', brands: 'Knorr, Maggi' },
      { name: 'Sopa', synonyms: 'Sopão', brands: 'Vono' },
      { name: 'Bicarbonato de Sódio', synonyms: 'Bicarbonato' },
      'Creme de Cebola, Purê',
    ],
    variants: `Completo, Defumado/a, ${SAVORY_FLAVORS}, Manjericão, Alecrim, Feijão, Casca, Índia,
      Vermelho/a`,
    brands: `Kitano, Arisco, Hikari, Sanjer, Kisabor, Ponzan, Kinino, Kodilar, Siamar, Castelo, Verdão,
      Ajinomoto, BR Spices`,
  },
];
