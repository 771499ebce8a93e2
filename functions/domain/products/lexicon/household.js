export const HOUSEHOLD_FAMILIES = [
  {
    aisle: 'pets',
    types: [
      {
        name: 'Ração',
        subtypes: 'Ração Gato|Alimento Gato|Comida de Gato, Ração Cão|Alimento Cão|Comida de Cachorro',
        brands: 'Whiskas, Friskies, Pedigree, Dog Chow, Cat Chow, Monello, Fancy Feast',
      },
      { name: 'Petisco', synonyms: 'Bifinho', brands: 'Dreamies, Keldog' },
      { name: 'Areia', synonyms: 'Areia de Gato, Areia Sanitária', brands: 'Pipicat' },
    ],
    variants: `Gato, Cão|Cachorro, Filhote, Adulto/a, Castrado/a, Carne, Frango, Peixe, Salmão, Atum,
      Cordeiro, Molho`,
  },
  {
    aisle: 'household',
    isCounted: true,
    types: [
      { name: 'Papel Alumínio', synonyms: 'Folha de Alumínio, Rolo de Alumínio' },
      { name: 'Filme Plástico', synonyms: 'Filme, Plástico Filme, Papel Filme' },
      `Papel, Papel Manteiga, Sacola, Saco, Copo, Prato, Garfo, Faca, Colher, Canudo, Palito, Espeto, Forma,
        Pote, Toalha, Garrafa Térmica`,
    ],
    variants: `Descartável, Plástico/a, Vidro, Madeira, Bambu, Dente, Freezer, Cristal, Inox, Churrasco,
      Retornável, Sobremesa, Banho, Rosto`,
    brands: `Wyda, Bompack, Copobras, Cristalcopo, Nadir, Plasútil, Sanremo, Tramontina, Gina, Fiat Lux,
      Paraná, Cozinha Fácil, Bricoflex`,
  },
  {
    aisle: 'household',
    types: [
      { name: 'Pilha', brands: 'Duracell, Rayovac, Panasonic', isCounted: true },
      { name: 'Chinelo', synonyms: 'Sandália', brands: 'Havaianas' },
      `Bateria, Lâmpada, Vela, Fósforo, Isqueiro, Carvão, Acendedor, Gás, Cola, Fita, Caderno, Caneta,
        Pasta, Escova, Panela, Frigideira, Assadeira, Jarra, Caneca, Bacia, Lixeira, Cabide, Tapete,
        Peneira, Ralador, Espátula, Tinta, Incenso, Cigarro, Gasolina, Filtro de Linha, Massa de Modelar,
        Óleo de Peroba, Óleo Lubrificante, Óleo Essencial, Óleo de Máquina, Óleo de Motor,
        Óleo de Eucalipto, Óleo de Citronela, Garrafa`,
    ],
    variants: 'Alcalina, Palito, AA, AAA, LED, Inox, Alumínio, Adesivo/a, Vegetal, Masculino/a, Feminino/a',
    brands: 'Tramontina, Plasútil, Sanremo, Fiat Lux, Bic, Ourolux',
  },
];
