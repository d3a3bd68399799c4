package extract

// actor is a state or an armed group.
type actor struct {
	// name is the subject of a headline, and adjective precedes a noun in one.
	name, adjective string
	isPlural        bool
	// isState selects "Russian forces capture" instead of "Russia captures".
	isState bool
	// strikesByAir is set when an unqualified "strike" by the actor means an airstrike.
	strikesByAir bool
	// territory is where the actor launches from. It is nil when no broad area can be stated.
	territory *territory
}

func newState(name, adjective string, origin *territory) *actor {
	return &actor{name: name, adjective: adjective, isState: true, territory: origin}
}

func newAirPower(name, adjective string, origin *territory) *actor {
	return &actor{name: name, adjective: adjective, isState: true, strikesByAir: true, territory: origin}
}

func newGroup(name string, origin *territory) *actor {
	return &actor{name: name, adjective: name, territory: origin}
}

var houthis = &actor{name: "Houthis", adjective: "Houthi", isPlural: true, territory: yemen}

var actors = newPhraseTable([]phraseRow[*actor]{
	{newState("Russia", "Russian", russia), `russia(n)`},
	{newState("Ukraine", "Ukrainian", ukraine), `ukraine; ukrainian; sbu; zelenskyy|zelensky`},
	{newState("Poland", "Polish", nil), `poland; polish`},
	{newState("Romania", "Romanian", nil), `romania(n)`},
	{newGroup("NATO", nil), `nato`},

	{newAirPower("Israel", "Israeli", israel), `israel(i); idf; shin bet; mossad`},
	{&actor{name: "Israeli settlers", adjective: "Israeli settler", isPlural: true}, `israeli|jewish? settler(s)`},
	{newState("Iran", "Iranian", iran), `iran(ian); irgc; islamic? revolutionary guard(s) corps?`},
	{newAirPower("US", "US", nil), `us; united states; american; centcom; pentagon; trump`},
	{newAirPower("UK", "British", nil), `uk; united kingdom; british; royal air force; royal navy`},
	{&actor{name: "US and UK", adjective: "US–UK", isPlural: true, isState: true, strikesByAir: true}, `
		us|american and? the? uk|british; united states and the? united kingdom; british and american|us
		united states navy and the royal navy`},
	{&actor{name: "US and Israel", adjective: "US–Israeli", isPlural: true, isState: true, strikesByAir: true}, `
		us|american and? israel(i); united states military? and? israel(i); israel(i) and? the? us|american; israel(i) and? the? united states`},
	{newGroup("Hezbollah", lebanon), `hezbollah`},
	{newGroup("Hamas", gaza), `hamas; al? qassam brigades`},
	{newGroup("Islamic Jihad", gaza), `palestinian? islamic jihad; al quds brigades`},
	{newGroup("Iraqi militia", iraq), `islamic resistance in|of iraq; kata'ib|kataib hezbollah`},
	{newState("Lebanon", "Lebanese", nil), `lebanon; lebanese`},
	{newState("Syria", "Syrian", nil), `syria(n)`},
	{newState("Iraq", "Iraqi", nil), `iraq(i)`},
	{newState("Jordan", "Jordanian", nil), `jordan(ian)`},
	{newState("Kuwait", "Kuwaiti", nil), `kuwait(i)`},
	{newState("Bahrain", "Bahraini", nil), `bahrain(i)`},
	{newState("Qatar", "Qatari", nil), `qatar(i)`},
	{newState("UAE", "Emirati", nil), `uae; united arab emirates; emirati`},
	{newState("Turkey", "Turkish", nil), `turkey; turkish`},

	{houthis, `yemen(i)? 's? houthi(s); ansar allah`},
	{newAirPower("Saudi Arabia", "Saudi", nil), `saudi arabia(n)?`},
	{&actor{name: "Saudi-led coalition", adjective: "Saudi-led", strikesByAir: true}, `saudi arabia(n)? led`},
	{&actor{name: "Saudi Arabia and US", adjective: "Saudi–US", isPlural: true, isState: true, strikesByAir: true}, `
		saudi us; saudi arabia(n)? armed? forces? and the? united states`},
	{newGroup("Yemeni army", nil), `yemen(i) 's? government|armed? forces|army|military|troops; yemeni air force`},

	{newGroup("RSF", nil), `sudan? 's? paramilitary? rapid support forces; rsf`},
	{newGroup("Sudanese army", nil), `sudan(ese) 's? armed|air force(s); sudan(ese) 's? army|military; saf`},
	{newGroup("SPLM-N", nil), `splm n|north; sudan people 's liberation movement north`},

	{newGroup("Myanmar military", nil), `tatmadaw; myanmar|burmese 's? military|army|junta; myanmar 's? air|armed force(s); state administration council`},
	{newGroup("Arakan Army", nil), `arakan army`},
	{newGroup("Kachin Independence Army", nil), `kachin independence army`},
	{newGroup("KNLA", nil), `karen national liberation army; knla`},
	{newGroup("Karen National Union", nil), `karen national union`},
	{newGroup("People's Defence Force", nil), `people 's defence|defense force(s)`},
	{newGroup("Three Brotherhood Alliance", nil), `three? brotherhood alliance`},
	{newGroup("TNLA", nil), `ta'ang national liberation army; tnla`},
	{newGroup("MNDAA", nil), `myanmar national democratic alliance army; mndaa`},

	{newGroup("JNIM", nil), `jnim; jama'at|jamaat|jama’at nusrat|nasr al|ul islam wal? muslimin?`},
	{newGroup("Islamic State", nil), `islamic state; isis; isgs; issp`},
	{newGroup("Azawad Liberation Front", nil), `azawad liberation front; fla`},
	{newGroup("Africa Corps", nil), `russia(n)? 's? africa corps`},
	{newGroup("Malian army", nil), `mali(an) 's? armed|air? force(s)|army|military|troops`},
	{newGroup("Nigerien army", nil), `niger(ien) 's? armed|air? force(s)|army|military|troops`},
	{newGroup("Burkinabè army", nil), `burkina faso 's? armed? forces|army|military; burkinabe|burkinabè|burkinabé armed? forces|army|military`},

	{newGroup("M23", nil), `m23; march 23 movement`},
	{newGroup("ADF", nil), `allied democratic forces; adf`},
	{newGroup("CODECO", nil), `codeco`},
	{newGroup("Wazalendo", nil), `wazalendo`},
	{newGroup("Congolese army", nil), `fardc; congolese armed? forces|army|military|troops; armed? forces|army of the democratic republic of the congo`},

	// Names that contain an actor's name but refer to something else.
	{nil, `syrian observatory; united kingdom|uk maritime trade; uk maritime; times of israel; south sudan(ese); iran international`},
})
