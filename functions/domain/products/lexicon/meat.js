import { SAVORY_FLAVORS } from './commonWords.js';

const MEAT_BRANDS = `Sadia, Perdigão, Seara, Aurora, Frimesa, Friboi, Pamplona, Copacol, Nobre, Swift,
  Rezende, Pif Paf, Natto, Dália, Lar`;

export const MEAT_FAMILIES = [
  {
    aisle: 'meat',
    isWeighed: true,
    types: [
      {
        name: 'Carne Bovina',
        synonyms: 'Carne, Bovino, Carne de Boi',
        subtypes: `Picanha, Alcatra, Patinho, Acém, Contra Filé, Contrafilé, Coxão Mole, Coxão Duro,
          Maminha, Fraldinha, Músculo, Cupim, Lagarto, Costela, Paleta, Filé Mignon, Bife, Fígado, Rabada,
          Miolo de Alcatra, Miolo de Acém, Capa de Filé, Peito Bovino, Cubos Bovino, Bisteca Bovino,
          Chã de Dentro, Chã de Fora, Coração da Alcatra, Coração da Paleta`,
      },
      {
        name: 'Frango',
        synonyms: 'Galinha',
        subtypes: `Peito de Frango, Filé de Peito, Filé de Frango, Filé de Sobrecoxa, Filé de Coxa,
          Filezinho, Sassami, Peito, Meio Peito, Coxa, Sobrecoxa, Asa, Coxinha da Asa, Meio da Asa, Coração, Moela,
          Fígado de Frango, Pé de Frango, Bife de Frango, Galeto`,
      },
      {
        name: 'Carne Suína',
        synonyms: 'Carne Suíno, Carne de Porco, Suíno, Porco',
        subtypes: `Pernil, Lombo, Bisteca, Costelinha, Costela Suíno|Costela de Porco, Paleta Suíno,
          Picanha Suíno, Alcatra Suíno, Filé Mignon Suíno, Panceta, Toucinho`,
      },
      { name: 'Carne Seca', synonyms: 'Charque, Jerked Beef, Jerked, Carne de Sol' },
      'Filé, Peru, Tender, Chester, Cordeiro',
    ],
    descriptors: 'Fresco/a',
    variants: `Frango, Bovino/a, Suíno/a, Moído/a, Peito, Filé, Sobrecoxa, sem Osso|Desossado/a, com Osso,
      sem Pele, Couro, Cubos, Tiras, Bifes, Dianteiro/a, Traseiro/a, Ponta de Agulha, Temperado/a,
      Desfiado/a, Cozido/a, Passarinho, Defumado/a, Maturado/a, Reserva, Primeira, Segunda`,
    brands: `${MEAT_BRANDS}, Maturatta, Masterboi, Minerva, Frangosul, C.Vale`,
  },
  {
    aisle: 'meat',
    isWeighed: true,
    types: [
      {
        name: 'Peixe',
        subtypes: `Tilápia, Salmão, Merluza, Bacalhau, Pescada, Cação, Tambaqui, Tainha, Corvina, Posta,
          Filé de Peixe, Filé de Tilápia, Filé de Merluza, Filé de Salmão, Filé de Pescada, Filé de Panga,
          Filé de Polaca, Lombo de Bacalhau`,
      },
      'Camarão, Lula, Polvo, Mexilhão, Caranguejo, Kani',
    ],
    variants: 'Filé, Posta, Desfiado/a, Descascado/a, Cinza, Fresco/a, Salgado/a',
    brands: 'Costa Sul, Copacol, Seara, Aurora, Frescatto, Riberalves',
  },
  {
    aisle: 'dairy',
    isWeighed: true,
    types: [
      { name: 'Linguiça', subtypes: 'Calabresa, Paio, Salsichão', aisle: 'meat' },
      { name: 'Salsicha', aisle: 'meat' },
      { name: 'Bacon', aisle: 'meat' },
      { name: 'Salame', synonyms: 'Salaminho' },
      'Presunto, Apresuntado, Mortadela, Peito de Peru, Pepperoni, Copa, Blanquet',
    ],
    variants: `Calabresa, Toscana, Defumado/a, Fatiado/a|Fatia, Frango, Suíno/a, Pernil, Misto/a, Fino/a,
      Magro/a, Hot Dog, Bologna, Hamburguês, Italiano/a, Manta, Cubos, Pimenta, Churrasco`,
    descriptors: 'Cozido/a',
    brands: `${MEAT_BRANDS}, Ceratti, Marba, Peperi, Excelsior, Haciendas`,
  },
  {
    aisle: 'frozen',
    types: [
      { name: 'Hambúrguer', synonyms: 'Burger, Carne de Hambúrguer' },
      {
        name: 'Empanado',
        subtypes: 'Nuggets, Steak, Filezinho Empanado, Frango Empanado, Filé Empanado',
        brands: 'Tekitos',
      },
      {
        name: 'Batata Congelada',
        synonyms: 'Batata Congelado, Batata Palito, Batata Pré-Frita, Batata Hash, Batata Crinkle',
        brands: 'McCain|Mc Cain, Bem Brasil',
      },
      'Pizza, Lasanha, Almôndega, Escondidinho, Yakisoba',
    ],
    variants: `${SAVORY_FLAVORS}, Bovino/a, Bolonhesa, Mussarela, Portuguesa, Crocante, Angus, Picanha`,
    brands: MEAT_BRANDS,
  },
];
