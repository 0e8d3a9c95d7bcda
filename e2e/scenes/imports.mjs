const PROPERTY_ROWS = [
  "Cartera de venta",
  "Dirección;Barrio;Tipo;Operación;Precio;Ambientes;Superficie;Propietario;Teléfono;Llaves",
  "Güemes 4120;Palermo;Depto;Venta;U$S 185.000;3;72 m²;Marta Quiroga;11 5555-0181;Portería",
  "Avenida del Libertador General San Martín 14520, Torre Norte;Martínez;Casa;Venta;Gs. 12.500.000.000;6;310;;;",
  "Charcas 3050;Palermo;Oficina;Alquiler;$ 620.000;2;40 a 55 m²;;;",
  "Olazábal 2210;Belgrano;Depto;Venta;ver con Marta;2;48;;;",
  ";Villa Crespo;Lote;Venta;Consultar;;300;;;",
  "Thames 780;Villa Crespo;Local;;U$S 98.000;;64;;;",
];
const CLIENT_ROWS = [
  "Nombre,Apellido,Celular,Correo,Busca,Zonas,Presupuesto",
  "Inés,Barreiro,11 5555-0172,ines@example.com,Comprar depto,Palermo,USD 200.000",
  "Tomás,Ferrán,11 5555-0173,,,,",
  "Rocío,Paz,,,,,",
];

async function chooseFile(app, rows, resourceType = "properties") {
  await app.navigate("Import");
  await app.pressTranslated(`imports.resources.${resourceType}`);
  const fileChooser = app.page.waitForEvent("filechooser");
  await app.pressTranslated("imports.start.choose");
  const buffer = Buffer.from(rows.join("\n"));
  await (await fileChooser).setFiles({ name: "Cartera 2026.csv", mimeType: "text/csv", buffer });
}

async function openReview(app, rows, resourceType) {
  await chooseFile(app, rows, resourceType);
  await app.waitForText(await app.translate("imports.stats.new"));
}

async function openColumns(app) {
  await openReview(app, PROPERTY_ROWS);
  await app.pressTranslated("imports.review.columns");
}

export default [
  { name: "start", role: "newAdmin", open: (app) => app.navigate("Import") },
  { name: "review", role: "newAdmin", open: (app) => openReview(app, PROPERTY_ROWS) },
  { name: "columns", role: "newAdmin", open: openColumns },
  {
    name: "field-sheet",
    role: "newAdmin",
    async open(app) {
      await openColumns(app);
      await app.press(/^Llaves/);
    },
  },
  { name: "clients", role: "newAdmin", open: (app) => openReview(app, CLIENT_ROWS, "clients") },
  {
    name: "unreadable",
    role: "newAdmin",
    async open(app) {
      await chooseFile(app, ["%PDF-1.7"]);
      await app.waitForText(await app.translate("imports.review.unreadableTitle"));
    },
  },
  {
    name: "result",
    role: "admin",
    async open(app) {
      await openReview(app, PROPERTY_ROWS);
      await app.press(/^Import(ar)? \d/);
      await app.waitForText(await app.translate("imports.stats.imported"));
    },
  },
  { name: "history", role: "admin", open: (app) => app.navigate("Import") },
  { name: "export", role: "admin", open: (app) => app.navigate("Export") },
];
