package extract

// scale orders locations from the most specific to the least.
type scale int

const (
	scaleFacility scale = iota
	scaleTown
	scaleDistrict
	scaleRegion
	scaleSea
	scaleSmallCountry
	// scaleCountry can name the location in a title but gives no position.
	scaleCountry
	// scaleNone marks an article that has coordinates but is not a location.
	scaleNone
)

// titleScales classify an article by the words of its title, because most geotags have no type and some a wrong one.
var titleScales = newPhraseTable([]phraseRow[scale]{
	{scaleNone, `
		ministry|minister|council|government|parliament|assembly|agency|organization|organisation|authority|court|service|staff
		force(s)|navy|army|corps|command|movement|company|corporation|group|broadcasting|office|wildberries|hajj|submarine|highway|route
		attack(s)|strike(s)|airstrike(s)|massacre|battle|siege|killing|assassination|bombing(s)|explosion(s)|disaster|coup|war|offensive|crisis
		campaign|lynching|occupation|invasion|incident|shooting|border; embassy|department of; state|defense|treasury|justice|police department
		central bank; islamic state; middle east; west africa; siberia; european russia`},
	{scaleFacility, `
		airport|airbase|airfield|base|raf|hospital|plant|station|refinery|terminal|facility|complex|crossing|bridge|causeway|dam|pier|field
		university|prison|palace|tower|mosque|church|cathedral|hotel|museum|stadium|center|centre|castle|junction|academy|confinement
		port of; ^ port; border crossing`},
	{scaleTown, `refugee camp`},
	{scaleSea, `sea|gulf|strait|ocean|bay; bab el|al mandeb|mandab`},
	{scaleRegion, `
		oblast|krai|governorate|province|state|region|republic|voivodeship|okrug|emirate|peninsula|valley|heights|mountains|river|lake
		darfur|kordofan|kivu|crimea|galilee|negev|kurdistan|donbas|danube|dnieper|asir|gilan|sinai; west bank; gaza strip`},
	{scaleDistrict, `district|department|raion|territory|county|township|island(s)|corridor|cercle|chiefdom|area|zone|farms|mount`},
})

var geotagScales = map[string]scale{
	"country": scaleCountry, "adm1st": scaleRegion, "state": scaleRegion, "region": scaleRegion, "river": scaleRegion,
	"adm2nd": scaleDistrict, "adm3rd": scaleDistrict, "isle": scaleDistrict, "mountain": scaleDistrict,
	"waterbody": scaleSea, "airport": scaleFacility, "event": scaleNone,
}

// knownName is a location that is recognised without a link: editors link a name only once on a page,
// and a country's link is as often an attacker or a flag as a location. Coordinates still come from the article.
type knownName struct {
	// name is empty when the item's own words serve.
	name  string
	scale scale
	// title is the article that gives the coordinates, when it differs from name.
	title string
}

var knownNames = newPhraseTable([]phraseRow[knownName]{
	{knownName{"southern Lebanon", scaleRegion, "Nabatieh Governorate"}, `south(ern/western/eastern) lebanon`},
	{knownName{"eastern Lebanon", scaleRegion, "Beqaa Valley"}, `eastern|northeastern lebanon`},
	{knownName{"southern Syria", scaleRegion, "Daraa Governorate"}, `south(ern/western) syria`},
	{knownName{"northern Israel", scaleRegion, "Northern District (Israel)"}, `north(ern) israel; israel 's northern border`},
	{knownName{"central Israel", scaleRegion, "Central District (Israel)"}, `central israel`},
	{knownName{"southern Israel", scaleRegion, "Southern District (Israel)"}, `south(ern) israel`},
	{knownName{"northern Gaza", scaleRegion, "Jabalia"}, `north(ern) gaza strip|governorate?`},
	{knownName{"central Gaza", scaleRegion, "Deir al-Balah"}, `central gaza strip?`},
	{knownName{"southern Gaza", scaleRegion, "Khan Yunis"}, `south(ern) gaza strip?`},
	{knownName{"Gaza Strip", scaleRegion, ""}, `gaza strip?`},
	{knownName{"West Bank", scaleRegion, ""}, `israel(i)? occupied west bank; west bank`},
	{knownName{"Golan Heights", scaleRegion, ""}, `golan heights`},
	{knownName{"Beqaa Valley", scaleRegion, ""}, `beqaa|bekaa valley`},
	{knownName{"Israel–Lebanon border", scaleRegion, "Nabatieh Governorate"}, `israel lebanon border; lebanon israel border`},
	{knownName{"Egypt–Gaza border", scaleRegion, "Rafah"}, `egypt gaza border; gaza egypt border`},
	{knownName{"Crimea", scaleRegion, ""}, `crimea`},
	{knownName{"", scaleRegion, ""}, `north|south|east|west|central darfur; north|south|west kordofan; north|south kivu; eastern|western ukraine`},

	{knownName{"Gaza City", scaleTown, ""}, `northern|central|southern? gaza city`},
	{knownName{"Khan Yunis", scaleTown, ""}, `khan yunis|younis`},
	{knownName{"Jerusalem", scaleTown, ""}, `old city of jerusalem`},
	{knownName{"Kyiv", scaleTown, ""}, `kyiv; ukrainian capital`},
	{knownName{"Moscow", scaleTown, ""}, `moscow; russian capital`},
	{knownName{"Sanaa", scaleTown, ""}, `sanaa|sana'a`},
	{knownName{"Saint Petersburg", scaleTown, ""}, `saint|st petersburg`},
	{knownName{"El Fasher", scaleTown, ""}, `el|al fasher|fashir`},
	{knownName{"", scaleTown, ""}, `
		kharkiv|odesa|kherson|zaporizhzhia|mykolaiv|sumy|kramatorsk|sevastopol|belgorod; kryvyi rih
		rafah|jabalia|jenin|nablus|tulkarm|haifa|eilat|jerusalem|beirut|damascus|baghdad|erbil|tehran|isfahan|mashhad|tabriz|dubai|doha|riyadh
		tel aviv; beit lahia|hanoun; deir al balah; bandar abbas; taiz|hodeidah|aden|khartoum|omdurman|bamako|niamey|goma|bukavu; port sudan`},
	{knownName{"Zaporizhzhia Nuclear Power Plant", scaleFacility, ""}, `zaporizhzhia nuclear power? plant`},

	{knownName{"Red Sea", scaleSea, ""}, `red sea`},
	{knownName{"Black Sea", scaleSea, ""}, `black sea`},
	{knownName{"Gulf of Aden", scaleSea, ""}, `gulf of aden`},
	{knownName{"Gulf of Oman", scaleSea, ""}, `gulf of oman`},
	{knownName{"Persian Gulf", scaleSea, ""}, `persian gulf`},
	{knownName{"Strait of Hormuz", scaleSea, ""}, `strait of hormuz`},

	{knownName{"Lebanon", scaleSmallCountry, ""}, `northern? lebanon`},
	{knownName{"Lebanon–Syria border", scaleSmallCountry, "Lebanon"}, `lebanon syria border; syria lebanon border`},
	{knownName{"Israel", scaleSmallCountry, ""}, `israel; israeli territory|airspace`},
	{knownName{"Jordan", scaleSmallCountry, ""}, `jordan`},
	{knownName{"Kuwait", scaleSmallCountry, ""}, `kuwait`},
	{knownName{"Bahrain", scaleSmallCountry, ""}, `bahrain`},
	{knownName{"Qatar", scaleSmallCountry, ""}, `qatar`},
	{knownName{"Cyprus", scaleSmallCountry, ""}, `cyprus`},
	{knownName{"UAE", scaleSmallCountry, "United Arab Emirates"}, `united arab emirates; uae`},

	{knownName{"Yemen", scaleCountry, ""}, `houthi controlled|held territory? of? yemen`},
	{knownName{"Iran", scaleCountry, ""}, `iranian territory|airspace`},
	{knownName{"Russia", scaleCountry, ""}, `russian territory|airspace`},
	{knownName{"DR Congo", scaleCountry, ""}, `democratic republic of the? congo; dr congo; drc`},
	{knownName{"", scaleCountry, ""}, `
		ukraine|russia|belarus|poland|romania|moldova|latvia|bulgaria|hungary|slovakia|kazakhstan|azerbaijan|turkey
		iran|iraq|syria|yemen|oman|egypt|palestine|somalia; saudi arabia; palestinian territories
		south? sudan; chad|libya|ethiopia|myanmar|mali|niger|benin|rwanda|uganda|burundi; burkina faso; indian ocean; mediterranean sea
		northern|southern|eastern|western|southwestern|central ukraine|russia|iran|iraq|syria|yemen|sudan|mali|niger|myanmar`},
})
