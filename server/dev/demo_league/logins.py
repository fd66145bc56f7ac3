DEMO_LOGINS = {
    "Admin (Maya Ortiz)": "+13035550142",
    "Member (Daniel Cho)": "+13035550133",
    "New member with no name": "+13035550100",
}
