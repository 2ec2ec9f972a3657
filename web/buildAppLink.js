/** Returns the link that opens the installed app, on its Join screen if there is a `code`. */
const buildAppLink = (code) => (code ? `roamcall://j/${code}` : "roamcall://");

export default buildAppLink;
