package eodi

// launchAreas maps EODI's normalized name of a launch area to a reference point: the airfield or site that EODI's
// catalogue gives for it, or a region's label point. Seas have no entry, because no point represents them.
var launchAreas = map[string]location{
	"Балаклава":           {"Balaklava", 44.51, 33.60},
	"Бельбек":             {"Belbek", 44.69, 33.57},
	"Бердянськ":           {"Berdiansk", 46.81, 36.76},
	"Брянськ":             {"Bryansk", 53.21, 34.18},
	"Гвардійське":         {"Hvardiiske", 45.12, 33.98},
	"Джанкой":             {"Dzhankoi", 45.70, 34.42},
	"Донецьк":             {"Donetsk", 48.08, 37.73},
	"Енгельс":             {"Engels", 51.48, 46.21},
	"Єйськ":               {"Yeysk", 46.68, 38.13},
	"Кача":                {"Kacha", 44.78, 33.56},
	"Курськ":              {"Kursk", 51.75, 36.30},
	"Міллерово":           {"Millerovo", 48.95, 40.30},
	"Навля":               {"Navlya", 52.86, 34.52},
	"Орел":                {"Oryol", 52.94, 36.00},
	"Приморсько-Ахтарськ": {"Primorsko-Akhtarsk", 46.06, 38.23},
	"Сеща":                {"Seshcha", 53.72, 33.34},
	"Чауда":               {"Cape Chauda", 45.00, 35.84},
	"Шаталово":            {"Shatalovo", 54.34, 32.47},

	"Приморськ – Запорізька область": {"Prymorsk", 46.73, 36.35},

	"Брянська область":    regions["RU-BRY"],
	"Краснодарський край": regions["RU-KDA"],
	"Крим":                regions["UA-43"],
	"Курська область":     regions["RU-KRS"],
}
